import { useTranslation } from 'react-i18next';

import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import type { Medication, MedicationState } from '../../domain/medications/medication';
import { setMedicationState } from '../../services/medications/editMedication.service';
import { logUnscheduledDose, undoDoseChanges } from '../../services/medications/logDose.service';
import { saveRecord } from '../../services/records.service';

/** Each action shows a toast with Undo, and returns false when nothing was saved. */
interface MedicationActions {
  logDoseNow(medication: Medication): boolean;
  changeState(medication: Medication, state: MedicationState): boolean;
  deleteMedication(medication: Medication): boolean;
}

export function useMedicationActions(): MedicationActions {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  return {
    logDoseNow: (medication) =>
      runWrite({
        write: (runtime) => [logUnscheduledDose(runtime, medication)],
        undo: undoDoseChanges,
        message: t('medications.dose.takenMessage', { count: 1, name: medication.name }),
      }),
    changeState: (medication, state) =>
      runWrite({
        write: (runtime) => setMedicationState(runtime, medication.id, state),
        undo: (runtime) => saveRecord(runtime, 'medication', medication),
        message: t(`medications.detail.changed.${state}`, { name: medication.name }),
      }),
    deleteMedication: ({ id, name }) =>
      deleteWithUndo('medication', id, t('medications.detail.deleted', { name })),
  };
}
