import { useTranslation } from 'react-i18next';

import { useDeleteRecord } from '../../contexts/useWrite';

/** Deletes a session and offers Undo. The returned function gives false when the write failed. */
export function useDeleteSession(): (sessionId: string) => boolean {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteRecord();
  return (sessionId) => deleteWithUndo('dialysisSession', sessionId, t('dialysis.deleted'));
}
