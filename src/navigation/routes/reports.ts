import { CaregiverSnapshotScreen } from '../../screens/reports/CaregiverSnapshot.screen';
import { ReportsScreen } from '../../screens/reports/Reports.screen';
import { VisitSummaryScreen } from '../../screens/reports/VisitSummary.screen';
import { VisitSummaryOptionsScreen } from '../../screens/reports/VisitSummaryOptions.screen';
import type { RouteTable } from '../route';

export const reportsRoutes = {
  Reports: { component: ReportsScreen, tab: 'More', path: 'reports' },
  CaregiverSnapshot: { component: CaregiverSnapshotScreen, tab: 'More', path: 'reports/snapshot' },
  VisitSummaryOptions: { component: VisitSummaryOptionsScreen, tab: 'More', path: 'reports/visit' },
  VisitSummary: { component: VisitSummaryScreen, tab: 'More' },
} satisfies RouteTable;
