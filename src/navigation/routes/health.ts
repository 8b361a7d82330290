import { HealthSettingsScreen } from '../../screens/health/HealthSettings.screen';
import type { RouteTable } from '../route';

export const healthRoutes = {
  HealthSettings: { component: HealthSettingsScreen, tab: 'More', path: 'settings/health' },
} satisfies RouteTable;
