import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import type { ChecklistSummary } from '../../../domain/transplant/checklist';

const COUNTED_STATUSES = ['expired', 'dueSoon', 'booked', 'toDo'] as const;

export function ChecklistProgressCard({ summary }: { summary: ChecklistSummary }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { currentCount, applicableCount, percent, statusCounts } = summary;
  const counts = COUNTED_STATUSES.filter((status) => statusCounts[status] > 0).map((status) =>
    t(`checklist.progress.counts.${status}`, { count: statusCounts[status] }),
  );
  const fallbackCaption = t(`checklist.progress.${applicableCount === 0 ? 'noneApply' : 'allCurrent'}`);

  return (
    <Card>
      <View accessible className={cn('gap-4', isStacked ? 'items-start' : 'flex-row items-center')}>
        <ProgressRing fraction={percent / 100} size={isStacked ? 124 : 96} strokeWidth={10} color="success">
          <Text variant="stat">{t('checklist.percent', { percent })}</Text>
        </ProgressRing>
        <View className={isStacked ? 'self-stretch' : 'flex-1'}>
          <Text variant="heading">{t('checklist.progress.current', { currentCount, applicableCount })}</Text>
          <Text variant="secondary">{counts.length > 0 ? counts.join(', ') : fallbackCaption}</Text>
        </View>
      </View>
    </Card>
  );
}
