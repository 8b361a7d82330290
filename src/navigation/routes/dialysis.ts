import { DialysisScreen } from '../../screens/dialysis/Dialysis.screen';
import type { RouteTable } from '../route';

export const dialysisRoutes = {
  Dialysis: { component: DialysisScreen, tab: 'Dialysis', path: 'dialysis' },
} satisfies RouteTable;
