import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { PRA_PERCENT_BOUNDS, type PraEntry, type PraSummary } from '../../../domain/transplant/pra';
import { describePraMeaning, formatPraPercent } from '../../../i18n/formatPra';
import { formatDate } from '../../../lib/formatDates';
import { toPraPoints } from './toPraPoints';

interface PraChartCardProps {
  /** Newest first. */
  entries: readonly PraEntry[];
  summary: PraSummary;
}

export function PraChartCard({ entries, summary: { latest, peak } }: PraChartCardProps): ReactElement {
  const { t } = useTranslation();
  const label = t('pra.chart');
  return (
    <Card>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        <View accessible className="shrink">
          <Text variant="hero">{formatPraPercent(latest.percent)}</Text>
          <Text variant="secondary">
            {t('pra.latest', { type: latest.type, date: formatDate(latest.date) })}
          </Text>
        </View>
        {entries.length > 1 && (
          <StatusPill tone="labs" label={t('pra.peak', { percent: formatPraPercent(peak.percent) })} />
        )}
      </View>
      <LineChart
        label={label}
        series={[{ label, tone: 'labs', points: toPraPoints(entries) }]}
        valueBounds={PRA_PERCENT_BOUNDS}
        formatValue={formatPraPercent}
      />
      <View className="rounded-2xl bg-inset px-3.5 py-3">
        <Text variant="secondary">{describePraMeaning(latest.percent)}</Text>
      </View>
    </Card>
  );
}
