import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/runtime';
import { useMeasures, useQuery, useToday } from '../../contexts/useQuery';
import { calculateDailyAverage } from '../../domain/dailyAverage';
import { getFluidStatus } from '../../domain/fluid/fluid';
import { getUnitLabel } from '../../i18n/format';
import type { CalendarDate } from '../../lib/dates';
import { formatNumber } from '../../lib/formatNumbers';
import { listFluidDays } from '../../services/fluid.service';
import { getFluidLimitOn } from '../../services/profile.service';
import { useRangeSelection } from '../RangeSelector';
import { DailyTrendCard, type TrendHeadline } from './DailyTrendCard';

export function FluidTrendCard(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const { drink } = useMeasures();
  const selection = useRangeSelection(7);
  const days = useQuery(listFluidDays, selection.range);

  const unit = getUnitLabel(drink);
  const formatAmount = (value: number): string => formatNumber(value, drink.displayDecimals);
  const bars = days.map((day) => ({
    date: day.date,
    value: drink.toDisplay(day.totalMl),
    isFlagged: getFluidStatus(day) === 'overLimit',
  }));

  // `days` reads the limits too, so a change to one renders this card again.
  function getDisplayedLimit(date: CalendarDate): number | undefined {
    const limitMl = getFluidLimitOn(runtime, date);
    return limitMl === undefined ? undefined : drink.toDisplay(limitMl);
  }

  function createHeadline(): TrendHeadline | undefined {
    const average = calculateDailyAverage(bars, today);
    if (!average) {
      return (
        bars[0] && {
          value: formatAmount(bars[0].value),
          unit,
          caption: t('fluid.trend.todayOnly'),
        }
      );
    }
    const overLimitCount = bars.filter(({ isFlagged }) => isFlagged).length;
    return {
      value: formatAmount(average.value),
      unit: t('fluid.trend.perDay', { unit }),
      caption: t('fluid.trend.average', { count: average.dayCount }),
      status:
        overLimitCount === 0
          ? undefined
          : {
              label: t('fluid.trend.overLimit', { count: overLimitCount }),
              tone: 'warning',
              icon: TriangleAlert,
            },
    };
  }

  return (
    <DailyTrendCard
      selection={selection}
      headline={createHeadline()}
      emptyMessage={t('fluid.trend.noEntries')}
      chart={{
        label: t('fluid.trend.chart'),
        tone: 'accent',
        bars,
        limit: { label: t('fluid.trend.limit'), getValue: getDisplayedLimit },
        formatValue: (value) => `${formatAmount(value)} ${unit}`,
      }}
    />
  );
}
