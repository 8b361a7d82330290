import { WidgetSettingsScreen } from '../../screens/widgets/WidgetSettings.screen';
import type { RouteTable } from '../route';

export const widgetsRoutes = {
  WidgetSettings: { component: WidgetSettingsScreen, tab: 'More', path: 'settings/widgets' },
} satisfies RouteTable;
