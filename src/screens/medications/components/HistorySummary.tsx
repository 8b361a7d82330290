import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RangeSelector, type RangeSelection } from '../../../components/RangeSelector';
import { Text } from '../../../components/Text';
import { FILL_CLASSES, useIsStacked } from '../../../components/theme';
import { COUNTED_STATUSES } from '../../../domain/medications/dose';
import { formatNumber } from '../../../lib/formatNumbers';
import type { DoseHistory } from '../../../services/medications/history.service';
import { STATUS_APPEARANCES } from '../doseAppearance';

interface HistorySummaryProps {
  selection: RangeSelection;
  history: DoseHistory;
}

export function HistorySummary({ selection, history: { totals, days } }: HistorySummaryProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <Card>
      <RangeSelector selection={selection} />
      {days.length === 0 ? (
        <Text tone="muted" className="py-4 text-center">
          {t('medications.history.empty')}
        </Text>
      ) : (
        <>
          <View className={cn('gap-3 pt-1', !isStacked && 'flex-row')}>
            {COUNTED_STATUSES.map((status) => (
              <View key={status} accessible className={cn(!isStacked && 'flex-1')}>
                <Text variant="stat">{formatNumber(totals[status])}</Text>
                <View className="flex-row items-center gap-1">
                  <Icon {...STATUS_APPEARANCES[status]} size={15} strokeWidth={2.4} />
                  <Text variant="secondary">{t(`medications.statuses.${status}`)}</Text>
                </View>
              </View>
            ))}
          </View>
          <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
            {COUNTED_STATUSES.filter((status) => totals[status] > 0).map((status) => (
              <View
                key={status}
                className={cn('min-w-1', FILL_CLASSES[STATUS_APPEARANCES[status].tone])}
                style={{ flexGrow: totals[status] }}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
