import { pressControl, pressPanelButton, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';
import { answerSetup } from '../support/setup';

const TRUNCATED_DRINK = {
  'index/fluidEntry': '["2027"]',
  'index/fluidEntry/2027': '["01"]',
  'index/fluidEntry/2027/01': '["12"]',
  'index/fluidEntry/2027/01/12': '["drink"]',
  'record/fluidEntry/drink': '{"id":"dri',
};

export const states: ScreenState[] = [
  {
    name: 'fault-full-disk',
    path: '/fluid',
    scenario: 'new-patient',
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Disk', 'full');
      await pressControl(page, 'Add a drink');
      await typeText(page, 'Amount', '180');
      await pressControl(page, 'Save');
    },
  },
  { name: 'fault-missing-record', path: '/meds/medication/deleted', scenario: 'new-patient' },
  { name: 'fault-newer-data', storedValues: { 'meta/schemaVersion': '999' } },
  { name: 'fault-unreadable-record', storedValues: TRUNCATED_DRINK, prepare: (page) => answerSetup(page) },
];
