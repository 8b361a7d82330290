import Activity from 'lucide-react-native/icons/activity';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '../../../components/charts/LineChart';
import { useMeasures } from '../../../contexts/useQuery';
import type { BloodPressureTrend, Trend } from '../../../domain/vitals/trends';
import { formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import { formatBloodPressure, formatPulse } from '../../../i18n/formatVitals';
import type { DateRange } from '../../../lib/dates';
import { formatNumber } from '../../../lib/formatNumbers';
import { formatDisplayedValue, toDisplayedPoints } from './displayedValues';
import { TrendCard } from './TrendCard';

interface MeasureCardProps<MeasureTrend> {
  trend: MeasureTrend | undefined;
  range: DateRange;
}

const COMPACT_CHART_HEIGHT = 110;
const PULSE_AXIS_BOUNDS = { min: 60, max: 100 };
const CELSIUS_AXIS_BOUNDS = { min: 36, max: 38 };
const FAHRENHEIT_AXIS_BOUNDS = { min: 97, max: 100 };

export function BloodPressureCard({ trend, range }: MeasureCardProps<BloodPressureTrend>): ReactElement {
  const { t } = useTranslation();
  const title = t('vitals.measures.bloodPressure');
  const { systolicPoints = [], diastolicPoints = [] } = trend ?? {};
  return (
    <TrendCard
      title={title}
      icon={HeartPulse}
      tone="vitals"
      figures={trend}
      valueCount={systolicPoints.length}
      formatFigure={formatBloodPressure}
    >
      <LineChart
        label={title}
        range={range}
        hasTimeOfDay
        formatValue={(value) => `${formatNumber(value)} ${t('vitals.units.pressure')}`}
        series={[
          { label: t('vitals.measures.systolic'), tone: 'vitals', points: systolicPoints },
          { label: t('vitals.measures.diastolic'), tone: 'meds', points: diastolicPoints },
        ]}
      />
    </TrendCard>
  );
}

export function PulseCard({ trend, range }: MeasureCardProps<Trend>): ReactElement {
  const { t } = useTranslation();
  const title = t('vitals.measures.pulse');
  const points = trend?.points ?? [];
  return (
    <TrendCard
      title={title}
      icon={Activity}
      tone="vitals"
      unit={t('vitals.units.pulse')}
      figures={trend}
      valueCount={points.length}
      formatFigure={(pulse) => formatNumber(pulse)}
    >
      <LineChart
        label={title}
        range={range}
        height={COMPACT_CHART_HEIGHT}
        hasTimeOfDay
        minimumValueBounds={PULSE_AXIS_BOUNDS}
        formatValue={formatPulse}
        series={[{ label: title, tone: 'vitals', points }]}
      />
    </TrendCard>
  );
}

export function TemperatureCard({ trend, range }: MeasureCardProps<Trend>): ReactElement {
  const { t } = useTranslation();
  const { temperature } = useMeasures();
  const title = t('vitals.measures.tempC');
  const points = toDisplayedPoints(trend?.points, temperature);
  return (
    <TrendCard
      title={title}
      icon={Thermometer}
      tone="warning"
      unit={getUnitLabel(temperature)}
      figures={trend}
      valueCount={points.length}
      formatFigure={(tempC) => formatMeasureValue(tempC, temperature)}
    >
      <LineChart
        label={title}
        range={range}
        height={COMPACT_CHART_HEIGHT}
        hasTimeOfDay
        minimumValueBounds={temperature.unit === 'celsius' ? CELSIUS_AXIS_BOUNDS : FAHRENHEIT_AXIS_BOUNDS}
        formatValue={(value) => formatDisplayedValue(value, temperature)}
        series={[{ label: title, tone: 'warning', points }]}
      />
    </TrendCard>
  );
}
