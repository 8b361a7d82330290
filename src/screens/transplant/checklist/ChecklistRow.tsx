import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { StatusPill } from '../../../components/StatusPill';
import { useIsStacked } from '../../../components/theme';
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
  const isStacked = useIsStacked();
  const { setChecked, deleteItem } = useChecklistActions();
  const { item, status } = entry;
  const statusLabel = t(`checklist.status.${status}`);
  const isChecked = isCurrent(status);
  const hasPill = status !== 'toDo' && status !== 'current';
  const checkButton = (
    <CheckButton
      label={t('checklist.checkbox', { title: item.title })}
      text={isStacked ? t('checklist.checkboxText') : undefined}
      isChecked={isChecked}
      onPress={() => setChecked(item, !isChecked)}
    />
  );

  return (
    <DeletableRow
      title={item.title}
      subtitle={formatRowSubtitle(entry, today)}
      // With large text, a long test name needs the row's full width.
      leading={!isStacked && checkButton}
      action={isStacked && checkButton}
      value={hasPill && <StatusPill {...STATUS_STYLES[status]} label={statusLabel} />}
      spokenValue={statusLabel}
      hasChevron={!hasPill}
      isSelected={isSelected}
      onPress={onPress}
      onDelete={() => deleteItem(item)}
    />
  );
}
