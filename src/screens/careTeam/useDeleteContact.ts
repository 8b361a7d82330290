import { useTranslation } from 'react-i18next';

import { useDeleteRecord } from '../../contexts/useWrite';
import type { CareContact } from '../../domain/careTeam/careContact';

/** Leaves references to the contact in place, so that Undo restores them too. */
export function useDeleteContact(): (contact: CareContact) => boolean {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteRecord();
  return ({ id, name }) => deleteWithUndo('careContact', id, t('careTeam.deleted', { name }));
}
