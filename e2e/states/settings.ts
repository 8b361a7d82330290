import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';
import { turnOnSync } from '../support/sync';

const SETTINGS = { path: '/settings', scenario: 'new-patient' } as const;

export const states: ScreenState[] = [
  { name: 'more', path: '/more', scenario: 'pd-manual' },
  { name: 'more-empty', path: '/more', scenario: 'new-patient' },
  { name: 'more-lapsed', path: '/more', scenario: 'pd-manual', entitlement: 'lapsed' },
  { name: 'settings', ...SETTINGS },
  {
    name: 'settings-data',
    ...SETTINGS,
    prepare: (page) => page.getByRole('button', { name: 'Export data' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-about',
    ...SETTINGS,
    prepare: (page) => page.getByText('Version').scrollIntoViewIfNeeded(),
  },
  { name: 'settings-erase', ...SETTINGS, prepare: (page) => pressControl(page, /^Erase all data/) },
  {
    name: 'settings-erase-synced',
    ...SETTINGS,
    prepare: async (page) => {
      await pressControl(page, /^Private sync/);
      await turnOnSync(page);
      await pressControl(page, 'Back');
      await pressControl(page, /^Erase all data/);
    },
  },
  { name: 'settings-accessibility', ...SETTINGS, path: '/settings/accessibility' },
  { name: 'settings-licenses', ...SETTINGS, path: '/settings/licenses' },
  {
    name: 'settings-license-text',
    ...SETTINGS,
    path: '/settings/licenses',
    prepare: (page) => pressControl(page, /^Inter, /),
  },
  { name: 'settings-lapsed', ...SETTINGS, entitlement: 'lapsed' },
  { name: 'settings-profile', ...SETTINGS, prepare: (page) => pressControl(page, /^Name, /) },
  {
    name: 'settings-units',
    ...SETTINGS,
    units: 'imperial',
    prepare: (page) => pressControl(page, /^Units, /),
  },
  {
    name: 'settings-fluid-limit-unusual',
    ...SETTINGS,
    prepare: async (page) => {
      await pressControl(page, /^Fluid limit, /);
      await typeText(page, 'Daily limit', '150');
    },
  },
];
