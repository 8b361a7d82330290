import { LabsScreen } from '../../screens/labs/Labs.screen';
import type { RouteTable } from '../route';

export const labsRoutes = {
  Labs: { component: LabsScreen, tab: 'Labs', path: 'labs' },
} satisfies RouteTable;
