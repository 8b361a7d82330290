import { TargetWeightFormSheet } from '../../screens/vitals/TargetWeightForm.sheet';
import { TargetWeightsScreen } from '../../screens/vitals/TargetWeights.screen';
import { VitalReadingsScreen } from '../../screens/vitals/VitalReadings.screen';
import { VitalsScreen } from '../../screens/vitals/Vitals.screen';
import { VitalsAlertSheet } from '../../screens/vitals/VitalsAlert.sheet';
import { VitalsFormSheet } from '../../screens/vitals/VitalsForm.sheet';
import type { RouteTable } from '../route';

export const vitalsRoutes = {
  Vitals: { component: VitalsScreen, tab: 'Vitals', path: 'vitals' },
  VitalReadings: { component: VitalReadingsScreen, tab: 'Vitals', path: 'vitals/readings' },
  VitalsForm: { component: VitalsFormSheet, presentation: 'sheet', path: 'vitals/new' },
  VitalsAlert: { component: VitalsAlertSheet, presentation: 'sheet' },
  TargetWeights: { component: TargetWeightsScreen, tab: 'Vitals', path: 'vitals/target' },
  TargetWeightForm: { component: TargetWeightFormSheet, presentation: 'sheet' },
} satisfies RouteTable;
