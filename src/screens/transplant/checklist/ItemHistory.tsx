import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNavigator } from '../../../contexts/navigator';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { listCompletionDates } from '../../../domain/transplant/checklistCompletions';
import { formatDate } from '../../../lib/formatDates';
import { useChecklistActions } from './useChecklistActions';

export function ItemHistory({ item }: { item: ChecklistItem }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { deleteCompletion } = useChecklistActions();
  const dates = listCompletionDates(item);
  if (dates.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('checklist.detail.history')} />
      <RowGroup>
        {dates.map((date) => (
          <DeletableRow
            key={date}
            title={formatDate(date)}
            value={date === item.doneAt && dates.length > 1 ? t('checklist.detail.latest') : undefined}
            requiresWrite
            onPress={() => navigator.open('ChecklistCompletion', { itemId: item.id, date })}
            onDelete={() => deleteCompletion(item, date)}
          />
        ))}
      </RowGroup>
    </>
  );
}
