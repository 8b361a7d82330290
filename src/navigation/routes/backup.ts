import { ExportDataSheet } from '../../screens/backup/ExportData.sheet';
import { RestoreDataSheet } from '../../screens/backup/RestoreData.sheet';
import type { RouteTable } from '../route';

export const backupRoutes = {
  ExportData: { component: ExportDataSheet, presentation: 'sheet' },
  RestoreData: { component: RestoreDataSheet, presentation: 'sheet', isInSetup: true },
} satisfies RouteTable;
