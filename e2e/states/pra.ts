import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'pra-history', path: '/transplant/pra', scenario: 'pd-manual' },
  { name: 'pra-history-empty', path: '/transplant/pra', scenario: 'new-patient' },
  { name: 'pra-history-one-result', path: '/transplant/pra', scenario: 'pd-cycler' },
  { name: 'pra-history-lapsed', path: '/transplant/pra', scenario: 'clinic-hd', entitlement: 'lapsed' },
  {
    name: 'pra-history-readout',
    path: '/transplant/pra',
    scenario: 'home-hd',
    prepare: (page) => pressControl(page, /^PRA chart/, 'img'),
  },
  {
    name: 'pra-sheet-invalid',
    path: '/transplant/pra/new',
    scenario: 'pd-manual',
    prepare: async (page) => {
      await typeText(page, 'PRA percent', '101');
      await pressControl(page, 'Save');
    },
  },
  { name: 'pra-samples', path: '/transplant/samples', scenario: 'pd-manual' },
  { name: 'pra-samples-empty', path: '/transplant/samples', scenario: 'new-patient' },
  {
    name: 'pra-samples-sent',
    path: '/transplant/samples',
    scenario: 'home-hd',
    prepare: (page) => pressControl(page, 'Mark sent'),
  },
  {
    name: 'pra-sample-sheet',
    path: '/transplant/samples',
    scenario: 'pd-manual',
    prepare: (page) => pressControl(page, 'Dec 15, 2026'),
  },
  {
    name: 'pra-sample-schedule',
    path: '/transplant/samples',
    scenario: 'pd-manual',
    prepare: (page) => pressControl(page, /^Sample reminder/),
  },
];
