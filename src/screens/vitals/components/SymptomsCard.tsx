import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineChart } from '../../../components/charts/LineChart';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useToday } from '../../../contexts/useQuery';
import type { SymptomTrend } from '../../../domain/vitals/trends';
import { formatDay } from '../../../i18n/format';
import { formatSeverity, formatSymptomName } from '../../../i18n/formatVitals';
import { toCalendarDate, type DateRange } from '../../../lib/dates';
import { TrendCard } from './TrendCard';

const SEVERITY_BOUNDS = { min: 1, max: 3 };
const CHART_HEIGHT = 90;

interface SymptomsCardProps {
  /** Most frequent first. */
  trends: readonly SymptomTrend[];
  range: DateRange;
}

/** Charts the severity of one symptom at a time. */
export function SymptomsCard({ trends, range }: SymptomsCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenName, setChosenName] = useState<string>();
  const trend = trends.find(({ name }) => name === chosenName) ?? trends[0];
  const points = trend?.points ?? [];
  const label = formatSymptomName(trend?.name ?? '');

  return (
    <TrendCard
      title={t('vitals.measures.symptoms')}
      icon={Stethoscope}
      tone="labs"
      caption={
        trend
          ? t('vitals.trend.symptomLatest', {
              symptom: label,
              day: formatDay(toCalendarDate(trend.latestAt), today),
            })
          : t('vitals.trend.noSymptoms')
      }
      figures={trend}
      valueCount={points.length}
      formatFigure={formatSeverity}
    >
      <View
        role="radiogroup"
        aria-label={t('vitals.trend.symptomChoice')}
        className="flex-row flex-wrap gap-2"
      >
        {trends.map(({ name, points: { length: entryCount } }) => (
          <Chip
            key={name}
            label={t('vitals.trend.symptomCount', { symptom: formatSymptomName(name), entryCount })}
            isSelected={name === trend?.name}
            onPress={() => setChosenName(name)}
          />
        ))}
      </View>
      <LineChart
        label={label}
        range={range}
        height={CHART_HEIGHT}
        valueBounds={SEVERITY_BOUNDS}
        hasTimeOfDay
        formatValue={formatSeverity}
        series={[{ label, tone: 'labs', style: 'dots', points }]}
      />
      {points.length > 1 && <Text variant="secondary">{t('vitals.trend.severityScale')}</Text>}
    </TrendCard>
  );
}
