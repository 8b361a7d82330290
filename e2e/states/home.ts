import { pressControl } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'home-full', scenario: 'pd-manual' },
  { name: 'home-empty', scenario: 'new-patient' },
  { name: 'home-lapsed', scenario: 'pd-manual', entitlement: 'lapsed' },
  { name: 'home-imperial', scenario: 'clinic-hd', units: 'imperial' },
  {
    name: 'home-limit-reached',
    scenario: 'new-patient',
    prepare: async (page) => {
      for (let tapCount = 0; tapCount < 6; tapCount += 1) await pressControl(page, 'Add 250 mL');
    },
  },
];
