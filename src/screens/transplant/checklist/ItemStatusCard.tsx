import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import { isCurrent, type ChecklistEntry } from '../../../domain/transplant/checklist';
import { findStandardItem } from '../../../domain/transplant/standardChecklist';
import { formatItemHeadline } from './checklistText';
import { STATUS_STYLES } from './statusStyles';
import { useChecklistActions } from './useChecklistActions';

function CompletionButtons({ entry: { item, status } }: { entry: ChecklistEntry }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { markDoneToday } = useChecklistActions();
  const openDateSheet = (): void => navigator.open('ChecklistCompletion', { itemId: item.id });

  // One tap records today, so an item that was done earlier next needs its date corrected, not a renewal.
  if (isCurrent(status) && (item.doneAt === today || item.validityMonths === undefined)) {
    return (
      <Button
        variant="neutral"
        icon={Calendar}
        requiresWrite
        label={t('checklist.detail.changeDate')}
        onPress={() => navigator.open('ChecklistCompletion', { itemId: item.id, date: item.doneAt })}
      />
    );
  }
  if (isCurrent(status)) {
    return (
      <Button
        variant={status === 'dueSoon' ? 'solid' : 'tinted'}
        tone="success"
        icon={RefreshCw}
        requiresWrite
        label={t('checklist.detail.renew')}
        onPress={openDateSheet}
      />
    );
  }
  return (
    <View className="gap-2">
      <Button
        tone="success"
        icon={Check}
        requiresWrite
        label={t('checklist.detail.markDone')}
        onPress={() => markDoneToday(item)}
      />
      <Button
        variant="neutral"
        requiresWrite
        label={t('checklist.detail.otherDay')}
        onPress={openDateSheet}
      />
    </View>
  );
}

export function ItemStatusCard({ entry }: { entry: ChecklistEntry }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { item, status } = entry;
  const standardItem = findStandardItem(item.id);

  return (
    <Card>
      <View className="flex-row">
        <StatusPill {...STATUS_STYLES[status]} label={t(`checklist.status.${status}`)} />
      </View>
      <View className="gap-1">
        <Text variant="stat">{formatItemHeadline(entry, today)}</Text>
        {standardItem && (
          <Text tone="muted">{t(`checklist.standardItems.${standardItem.id}.description`)}</Text>
        )}
      </View>
      {status !== 'notNeeded' && <CompletionButtons entry={entry} />}
    </Card>
  );
}
