import { MoreScreen } from '../../screens/more/More.screen';
import { FluidLimitFormSheet } from '../../screens/settings/FluidLimitForm.sheet';
import { ProfileFormSheet } from '../../screens/settings/ProfileForm.sheet';
import { SettingsScreen } from '../../screens/settings/Settings.screen';
import { UnitsFormSheet } from '../../screens/settings/UnitsForm.sheet';
import type { RouteTable } from '../route';

export const settingsRoutes = {
  More: { component: MoreScreen, tab: 'More', path: 'more' },
  Settings: { component: SettingsScreen, tab: 'More', path: 'settings' },
  ProfileForm: { component: ProfileFormSheet, presentation: 'sheet' },
  UnitsForm: { component: UnitsFormSheet, presentation: 'sheet' },
  FluidLimitForm: { component: FluidLimitFormSheet, presentation: 'sheet' },
} satisfies RouteTable;
