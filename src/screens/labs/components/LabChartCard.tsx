import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import type { LinePoint, LineSeries } from '../../../components/charts/chart';
import { LineChart } from '../../../components/charts/LineChart';
import { Quantity } from '../../../components/Quantity';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { isOutOfRange, type FlaggedLabResult } from '../../../domain/labs/flags';
import { isPostDialysis } from '../../../domain/labs/lab';
import { convertLabValue } from '../../../domain/labs/units';
import { formatLabResult, formatLabValue } from '../../../i18n/formatLabs';
import { toLocalDate } from '../../../lib/dates';
import {
  getLabHistory,
  RECENT_RESULT_COUNT,
  type LabHistory,
} from '../../../services/labs/labResults.service';
import { describeChange } from '../describeChange';
import { LabFlagPill } from './LabFlagPill';

const CHART_HEIGHT = 170;

/** `results` is newest first. One that cannot be converted to `unit` gives no point. */
function toPoints(results: readonly FlaggedLabResult[], unit: string): LinePoint[] {
  return [...results].reverse().flatMap((result) => {
    const value = convertLabValue(result.testId, result.value, result.unit, unit);
    if (value === undefined) return [];
    return {
      time: toLocalDate(result.drawnAt, '12:00').getTime(),
      value,
      isFlagged: isOutOfRange(result.flag),
    };
  });
}

export function LabChartCard({
  history,
  latest,
}: {
  history: LabHistory;
  latest: FlaggedLabResult;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { test, range } = history;
  const [span, setSpan] = useState<'recent' | 'all'>('recent');
  const results =
    useQuery(getLabHistory, test.id, span === 'all' ? undefined : RECENT_RESULT_COUNT)?.results ?? [];

  const series: LineSeries[] = [
    {
      label: test.name,
      tone: 'labs',
      points: toPoints(
        results.filter((result) => !isPostDialysis(result)),
        test.unit,
      ),
    },
    {
      label: t('labs.timing.post'),
      tone: 'dialysis',
      style: 'dots',
      points: toPoints(results.filter(isPostDialysis), test.unit),
    },
  ];

  return (
    <Card>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        <View accessible className="shrink">
          <Quantity variant="hero" value={formatLabValue(latest)} unit={latest.unit} />
          <Text variant="secondary">{describeChange(latest, results.slice(1), today)}</Text>
        </View>
        <LabFlagPill flag={latest.flag} />
      </View>
      <LineChart
        label={test.name}
        series={series}
        band={range}
        height={CHART_HEIGHT}
        formatValue={(value) => formatLabResult({ testId: test.id, value, unit: test.unit })}
      />
      {results.some(({ unit }) => unit !== test.unit) && (
        <Text variant="secondary">
          {test.custom ? t('labs.detail.notCharted') : t('labs.detail.converted', { unit: test.unit })}
        </Text>
      )}
      {results.length > 1 && results.some(({ comparator }) => comparator) && (
        <Text variant="secondary">{t('labs.detail.comparatorCharted')}</Text>
      )}
      {results.length >= RECENT_RESULT_COUNT && (
        <SegmentedControl<typeof span>
          label={t('labs.detail.chartSpan')}
          options={[
            { value: 'recent', label: t('labs.detail.recent') },
            { value: 'all', label: t('labs.detail.all') },
          ]}
          value={span}
          onChange={setSpan}
        />
      )}
    </Card>
  );
}
