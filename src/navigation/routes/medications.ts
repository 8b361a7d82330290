import { DoseSheet } from '../../screens/medications/Dose.sheet';
import { DoseDayScreen } from '../../screens/medications/DoseDay.screen';
import { MedicationScreen } from '../../screens/medications/Medication.screen';
import { MedicationFormSheet } from '../../screens/medications/MedicationForm.sheet';
import { MedicationHistoryScreen } from '../../screens/medications/MedicationHistory.screen';
import { MedsScreen } from '../../screens/medications/Meds.screen';
import { PillCountSheet } from '../../screens/medications/PillCount.sheet';
import type { RouteTable } from '../route';

export const medicationsRoutes = {
  Meds: { component: MedsScreen, tab: 'Meds', path: 'meds' },
  Medication: { component: MedicationScreen, tab: 'Meds', path: 'meds/medication/:medId' },
  MedicationHistory: { component: MedicationHistoryScreen, tab: 'Meds' },
  DoseDay: { component: DoseDayScreen, tab: 'Meds', path: 'meds/day/:date' },
  MedicationForm: { component: MedicationFormSheet, presentation: 'sheet', path: 'meds/new' },
  Dose: { component: DoseSheet, presentation: 'sheet' },
  PillCount: { component: PillCountSheet, presentation: 'sheet' },
} satisfies RouteTable;
