import { MoreScreen } from '../../screens/more/More.screen';
import { AccessibilityScreen } from '../../screens/settings/Accessibility.screen';
import { EraseDataSheet } from '../../screens/settings/EraseData.sheet';
import { FluidLimitFormSheet } from '../../screens/settings/FluidLimitForm.sheet';
import { LicensesScreen } from '../../screens/settings/Licenses.screen';
import { LicenseTextSheet } from '../../screens/settings/LicenseText.sheet';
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
  Accessibility: { component: AccessibilityScreen, tab: 'More', path: 'settings/accessibility' },
  Licenses: { component: LicensesScreen, tab: 'More', path: 'settings/licenses' },
  LicenseText: { component: LicenseTextSheet, presentation: 'sheet' },
  EraseData: { component: EraseDataSheet, presentation: 'sheet' },
} satisfies RouteTable;
