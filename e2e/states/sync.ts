import type { Page } from '@playwright/test';

import { SAMPLE_RECOVERY_CODE } from '../../dev/scenarios/sync';
import { pressControl, pressPanelButton, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';
import { submitSyncAccount, turnOnSync } from '../support/sync';

const SYNC_PAGE = { scenario: 'new-patient', path: '/settings/sync' } as const;
const WITH_PANEL = { panel: undefined };

async function submitAccountFromPage(page: Page) {
  await pressControl(page, 'Set up sync');
  await submitSyncAccount(page);
}

export const states: ScreenState[] = [
  { name: 'sync-off', ...SYNC_PAGE },
  { name: 'sync-account', ...SYNC_PAGE, prepare: (page) => pressControl(page, 'Set up sync') },
  { name: 'sync-new-code', ...SYNC_PAGE, prepare: submitAccountFromPage },
  {
    name: 'sync-wrong-code',
    ...SYNC_PAGE,
    ...WITH_PANEL,
    prepare: async (page) => {
      await pressPanelButton(page, 'Sync server', 'Sync another device');
      await submitAccountFromPage(page);
      await typeText(page, 'Recovery code', 'ABCDE-'.repeat(6).slice(0, -1));
      await pressControl(page, 'Start syncing');
    },
  },
  { name: 'sync-on', ...SYNC_PAGE, prepare: turnOnSync },
  {
    name: 'sync-refused',
    ...SYNC_PAGE,
    ...WITH_PANEL,
    prepare: async (page) => {
      await turnOnSync(page);
      await pressPanelButton(page, 'Sync connection', 'refused');
      await pressControl(page, 'Sync now');
    },
  },
  {
    name: 'sync-turn-off',
    ...SYNC_PAGE,
    prepare: async (page) => {
      await turnOnSync(page);
      await pressControl(page, 'Turn off sync');
    },
  },
  {
    name: 'sync-download',
    ...WITH_PANEL,
    prepare: async (page) => {
      await pressPanelButton(page, 'Sync server', 'Sync another device');
      await pressControl(page, 'Join sync');
      await submitSyncAccount(page);
      await typeText(page, 'Recovery code', SAMPLE_RECOVERY_CODE);
      await pressPanelButton(page, 'Sync connection', 'unreachable');
      await pressControl(page, 'Start syncing');
    },
  },
  {
    name: 'sync-recovery-code',
    ...SYNC_PAGE,
    prepare: async (page) => {
      await turnOnSync(page);
      await pressControl(page, /^Recovery code/);
    },
  },
];
