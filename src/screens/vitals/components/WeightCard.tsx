import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineSeries } from '../../../components/charts/chart';
import { LineChart } from '../../../components/charts/LineChart';
import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures, useQuery, useToday } from '../../../contexts/useQuery';
import type { WeightTrend } from '../../../domain/vitals/trends';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import { formatTargetDifference } from '../../../i18n/formatVitals';
import { toCalendarDate, toLocalDate, type DateRange } from '../../../lib/dates';
import { getTargetWeightOn, listTargetWeightsIn } from '../../../services/vitals/trends.service';
import { formatDisplayedValue, toDisplayedPoints } from './displayedValues';
import { TrendCard } from './TrendCard';

const SOURCE_SERIES = [
  { source: 'reading', tone: 'accent', style: 'line' },
  { source: 'preDialysis', tone: 'warning', style: 'dots' },
  { source: 'postDialysis', tone: 'dialysis', style: 'dots' },
] as const;

function TargetWeightRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { weight } = useMeasures();
  const target = useQuery(getTargetWeightOn, useToday());
  return (
    <View className="-mx-4 -mt-1 -mb-3">
      <Row
        title={t('vitals.target.title')}
        value={target ? formatMeasure(target.weightKg, weight) : t('vitals.target.notSet')}
        onPress={() => navigator.open('TargetWeights')}
      />
    </View>
  );
}

export function WeightCard({
  trend,
  range,
}: {
  trend: WeightTrend | undefined;
  range: DateRange;
}): ReactElement {
  const { t } = useTranslation();
  const { weight } = useMeasures();
  const targets = useQuery(listTargetWeightsIn, range);
  const latestTarget = useQuery(getTargetWeightOn, trend ? toCalendarDate(trend.latestAt) : range.end);
  const title = t('vitals.measures.weightKg');

  const targetPoints = targets.map(({ startsOn, weightKg }) => ({
    time: toLocalDate(startsOn).getTime(),
    value: weightKg,
  }));
  const series: LineSeries[] = [
    ...SOURCE_SERIES.map(({ source, ...appearance }) => ({
      ...appearance,
      label: t(`vitals.trend.weightSeries.${source}`),
      points: toDisplayedPoints(trend?.[`${source}Points`], weight),
    })),
    {
      label: t('vitals.target.title'),
      tone: 'muted',
      style: 'reference',
      points: toDisplayedPoints(targetPoints, weight),
    },
  ];

  return (
    <TrendCard
      title={title}
      icon={Weight}
      tone="accent"
      unit={getUnitLabel(weight)}
      caption={trend && latestTarget && formatTargetDifference(trend.latest, latestTarget.weightKg, weight)}
      figures={trend}
      valueCount={trend?.points.length ?? 0}
      formatFigure={(weightKg) => formatMeasureValue(weightKg, weight)}
      footer={<TargetWeightRow />}
    >
      <LineChart
        label={title}
        range={range}
        hasTimeOfDay
        formatValue={(value) => formatDisplayedValue(value, weight)}
        series={series}
      />
    </TrendCard>
  );
}
