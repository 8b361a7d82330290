import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'fluid-log', path: '/fluid', scenario: 'pd-manual' },
  { name: 'fluid-log-empty', path: '/fluid', scenario: 'new-patient' },
  { name: 'fluid-log-lapsed', path: '/fluid', scenario: 'pd-manual', entitlement: 'lapsed' },
  {
    name: 'fluid-log-custom-range',
    path: '/fluid',
    scenario: 'pd-manual',
    units: 'imperial',
    prepare: async (page) => {
      await pressControl(page, '90 days', 'radio');
      await pressControl(page, 'Custom', 'radio');
    },
  },
  {
    name: 'fluid-sheet-invalid',
    path: '/fluid/new',
    scenario: 'pd-manual',
    prepare: async (page) => {
      await typeText(page, 'Amount', '4000');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'fluid-sheet-discard',
    path: '/fluid/new',
    scenario: 'pd-manual',
    prepare: async (page) => {
      await typeText(page, 'Amount', '1200');
      await pressControl(page, 'Close');
    },
  },
];
