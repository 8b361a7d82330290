import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { StatusPill } from '../../../components/StatusPill';
import { useToday } from '../../../contexts/useQuery';
import { isCurrent, type ChecklistEntry } from '../../../domain/transplant/checklist';
import { CheckButton } from './CheckButton';
import { formatRowSubtitle } from './checklistText';
import { STATUS_STYLES } from './statusStyles';
import { useChecklistActions } from './useChecklistActions';

interface ChecklistRowProps {
  entry: ChecklistEntry;
  isSelected: boolean;
  onPress(): void;
}

export function ChecklistRow({ entry, isSelected, onPress }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { setChecked, deleteItem } = useChecklistActions();
  const { item, status } = entry;
  const statusLabel = t(`checklist.status.${status}`);
  const isChecked = isCurrent(status);
  const hasPill = status !== 'toDo' && status !== 'current';

  return (
    <DeletableRow
      title={item.title}
      subtitle={formatRowSubtitle(entry, today)}
      leading={
        <CheckButton
          label={t('checklist.checkbox', { title: item.title })}
          isChecked={isChecked}
          onPress={() => setChecked(item, !isChecked)}
        />
      }
      value={hasPill && <StatusPill {...STATUS_STYLES[status]} label={statusLabel} />}
      spokenValue={statusLabel}
      hasChevron={!hasPill}
      isSelected={isSelected}
      onPress={onPress}
      onDelete={() => deleteItem(item)}
    />
  );
}
