import { MedsScreen } from '../../screens/medications/Meds.screen';
import type { RouteTable } from '../route';

export const medicationsRoutes = {
  Meds: { component: MedsScreen, tab: 'Meds', path: 'meds' },
} satisfies RouteTable;
