import { SyncJoinSheet } from '../../screens/sync/SyncJoin.sheet';
import { SyncRecoveryCodeSheet } from '../../screens/sync/SyncRecoveryCode.sheet';
import { SyncSettingsScreen } from '../../screens/sync/SyncSettings.screen';
import { SyncTurnOffSheet } from '../../screens/sync/SyncTurnOff.sheet';
import type { RouteTable } from '../route';

export const syncRoutes = {
  SyncSettings: { component: SyncSettingsScreen, tab: 'More', path: 'settings/sync' },
  SyncJoin: { component: SyncJoinSheet, presentation: 'sheet', isInSetup: true },
  SyncRecoveryCode: { component: SyncRecoveryCodeSheet, presentation: 'sheet' },
  SyncTurnOff: { component: SyncTurnOffSheet, presentation: 'sheet' },
} satisfies RouteTable;
