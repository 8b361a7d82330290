import { LabDetailScreen } from '../../screens/labs/LabDetail.screen';
import { LabDrawSheet } from '../../screens/labs/LabDraw.sheet';
import { LabInfoSheet } from '../../screens/labs/LabInfo.sheet';
import { LabResultSheet } from '../../screens/labs/LabResult.sheet';
import { LabsScreen } from '../../screens/labs/Labs.screen';
import { LabTestSheet } from '../../screens/labs/LabTest.sheet';
import { LabTestPickerSheet } from '../../screens/labs/LabTestPicker.sheet';
import type { RouteTable } from '../route';

export const labsRoutes = {
  Labs: { component: LabsScreen, tab: 'Labs', path: 'labs' },
  LabDraw: { component: LabDrawSheet, presentation: 'sheet', path: 'labs/new' },
  LabDetail: { component: LabDetailScreen, tab: 'Labs', path: 'labs/test/:testId' },
  LabResult: { component: LabResultSheet, presentation: 'sheet' },
  LabTest: { component: LabTestSheet, presentation: 'sheet' },
  LabTestPicker: { component: LabTestPickerSheet, presentation: 'sheet' },
  LabInfo: { component: LabInfoSheet, presentation: 'sheet' },
} satisfies RouteTable;
