import { useTranslation } from 'react-i18next';

import { useDoubleTapGuard } from '../../components/useDoubleTapGuard';
import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import type { Medication, MedicationState } from '../../domain/medications/medication';
import { setMedicationState } from '../../services/medications/editMedication.service';
import { logUnscheduledDose, undoDoseChanges } from '../../services/medications/logDose.service';
import { saveRecord } from '../../services/records.service';

/** Each action shows a toast with Undo. */
interface MedicationActions {
  logDoseNow(): void;
  changeState(state: MedicationState): void;
  /** Returns false when nothing was deleted. */
  deleteMedication(): boolean;
}

export function useMedicationActions(medication: Medication): MedicationActions {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const { id, name } = medication;
  const logDoseNow = useDoubleTapGuard(() =>
    runWrite({
      write: (runtime) => [logUnscheduledDose(runtime, medication)],
      undo: undoDoseChanges,
      message: t('medications.dose.takenMessage', { count: 1, name }),
    }),
  );
  return {
    logDoseNow,
    changeState: (state) =>
      runWrite({
        write: (runtime) => setMedicationState(runtime, id, state),
        undo: (runtime) => saveRecord(runtime, 'medication', medication),
        message: t(`medications.detail.changed.${state}`, { name }),
      }),
    deleteMedication: () => deleteWithUndo('medication', id, t('medications.detail.deleted', { name })),
  };
}
