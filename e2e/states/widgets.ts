import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'widgets', path: '/settings/widgets', scenario: 'pd-manual' },
  { name: 'widgets-empty', path: '/settings/widgets', scenario: 'new-patient', units: 'imperial' },
];
