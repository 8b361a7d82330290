import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { calculateSum } from '../../../lib/collections';
import { formatNumber } from '../../../lib/formatNumbers';
import type { RestorePlan } from '../../../services/backup/restorePlan.service';

/** The collections that get a line of their own. The rest are counted together. */
const LISTED_COLLECTIONS = [
  'fluidEntry',
  'dialysisSession',
  'vitalReading',
  'labResult',
  'medication',
  'doseEvent',
  'appointment',
  'careContact',
  'praEntry',
] as const;

export function FileContents({ recordCounts }: Pick<RestorePlan, 'recordCounts'>): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const listed = LISTED_COLLECTIONS.map((key) => ({ key, count: recordCounts.get(key) ?? 0 }));
  const otherCount =
    calculateSum([...recordCounts.values()]) - calculateSum(listed.map(({ count }) => count));
  const lines = [...listed, { key: 'other', count: otherCount } as const].filter(({ count }) => count > 0);
  return (
    <View className="gap-2.5 px-1">
      {lines.map(({ key, count }) => (
        <View key={key} accessible className={cn(!isStacked && 'flex-row gap-4')}>
          <Text tone="muted" className={cn(!isStacked && 'flex-1')}>
            {t(`backup.restore.contents.${key}`)}
          </Text>
          <Text variant="label" className="tabular-nums">
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
