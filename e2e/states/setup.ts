import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';
import { answerSetup } from '../support/setup';

export const states: ScreenState[] = [
  { name: 'setup-welcome' },
  {
    name: 'setup-name-invalid',
    prepare: async (page) => {
      await answerSetup(page, { stopStep: 'name' });
      await pressControl(page, 'Continue');
    },
  },
  {
    name: 'setup-modality',
    prepare: async (page) => {
      await answerSetup(page, { stopStep: 'modality' });
      await pressControl(page, 'Manual exchanges', 'radio');
    },
  },
  {
    name: 'setup-units',
    prepare: async (page) => {
      await answerSetup(page, { stopStep: 'units' });
      await pressControl(page, 'Imperial', 'radio');
    },
  },
  {
    name: 'setup-fluid-limit',
    prepare: async (page) => {
      await answerSetup(page, { stopStep: 'fluidLimit' });
      await typeText(page, 'Daily limit', '1500');
    },
  },
  { name: 'setup-sync', prepare: (page) => answerSetup(page, { stopStep: 'sync' }) },
  { name: 'setup-disclaimer', prepare: (page) => answerSetup(page, { stopStep: 'disclaimer' }) },
];
