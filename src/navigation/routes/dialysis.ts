import { DialysisScreen } from '../../screens/dialysis/Dialysis.screen';
import { DialysisFormSheet } from '../../screens/dialysis/DialysisForm.sheet';
import { DialysisSessionScreen } from '../../screens/dialysis/DialysisSession.screen';
import type { RouteTable } from '../route';

export const dialysisRoutes = {
  Dialysis: { component: DialysisScreen, tab: 'Dialysis', path: 'dialysis' },
  DialysisSession: { component: DialysisSessionScreen, tab: 'Dialysis' },
  DialysisForm: { component: DialysisFormSheet, presentation: 'sheet', path: 'dialysis/new' },
} satisfies RouteTable;
