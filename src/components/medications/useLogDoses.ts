import { useTranslation } from 'react-i18next';

import { useWrite } from '../../contexts/useWrite';
import type { Dose, LoggedStatus } from '../../domain/medications/dose';
import { logDoses, undoDoseChanges } from '../../services/medications/logDose.service';

/** Marks doses taken or skipped, and shows a toast with Undo. Returns false when nothing was saved. */
export function useLogDoses(): (doses: readonly Dose[], status: LoggedStatus) => boolean {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (doses, status) => {
    const doseIds = doses.map(({ id }) => id);
    return runWrite({
      write: (runtime) => logDoses(runtime, doseIds, status),
      undo: undoDoseChanges,
      message: t(`medications.dose.${status}Message`, {
        count: doses.length,
        name: doses[0]?.medication.name,
      }),
    });
  };
}
