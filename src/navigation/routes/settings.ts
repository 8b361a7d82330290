import { MoreScreen } from '../../screens/more/More.screen';
import { SettingsScreen } from '../../screens/settings/Settings.screen';
import type { RouteTable } from '../route';

export const settingsRoutes = {
  More: { component: MoreScreen, tab: 'More', path: 'more' },
  Settings: { component: SettingsScreen, tab: 'More', path: 'settings' },
} satisfies RouteTable;
