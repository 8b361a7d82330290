import { VitalsScreen } from '../../screens/vitals/Vitals.screen';
import type { RouteTable } from '../route';

export const vitalsRoutes = {
  Vitals: { component: VitalsScreen, tab: 'Vitals', path: 'vitals' },
} satisfies RouteTable;
