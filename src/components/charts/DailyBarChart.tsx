import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../contexts/useQuery';
import { formatDateRange, formatDay } from '../../i18n/format';
import { getDaysPerPeriod, listPeriods, type Period } from '../../lib/charts/periods';
import { createLinearScale } from '../../lib/charts/scale';
import type { Step } from '../../lib/charts/steps';
import { createDayLabels } from '../../lib/charts/timeAxis';
import { createValueAxis } from '../../lib/charts/valueAxis';
import { Text } from '../Text';
import { BarMarks } from './BarMarks';
import type { DailyBarChartProps, DayBar } from './chart';
import type { Readout } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { describeDates, describeValues, labelValue } from './describeChart';
import { usePlot } from './plot';
import { ReferenceLine } from './ReferenceLine';

const DEFAULT_HEIGHT = 128;

function BarPlot({
  label,
  tone,
  range,
  bars,
  limit,
  formatValue,
  height = DEFAULT_HEIGHT,
}: DailyBarChartProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const daysPerPeriod = getDaysPerPeriod(range);
  const periods = listPeriods(bars, range);
  const limitSteps = periods.flatMap(({ end }, index): Step[] => {
    const value = limit?.getValue(end);
    return value === undefined ? [] : [{ start: index, end: index + 1, value }];
  });

  const values = [...periods, ...limitSteps].map(({ value }) => value).filter((value) => value !== undefined);
  const plot = usePlot(createValueAxis([0, ...values]), height);
  const toX = createLinearScale({ min: 0, max: periods.length }, 0, plot.width);

  function getReadout(period: Period<DayBar>): Readout {
    const isOneDay = period.start === period.end;
    const title = isOneDay ? formatDay(period.end, today) : formatDateRange(period, today);
    if (period.value === undefined) return { title, lines: [t('charts.notLogged')] };
    return {
      title,
      lines: [labelValue(isOneDay ? undefined : t('charts.average'), formatValue(period.value))],
    };
  }

  const title = t('charts.summary.title', { label, dates: describeDates(range, today) });
  return (
    <ChartFrame
      plot={plot}
      dateLabels={createDayLabels(range)}
      summary={`${title} ${describeValues(bars, formatValue)}`}
      stops={periods.map((period, index) => ({ x: toX(index + 0.5), getReadout: () => getReadout(period) }))}
      legend={
        limit && limitSteps.length > 0 ? [{ label: limit.label, tone: 'muted', style: 'reference' }] : []
      }
      note={daysPerPeriod > 1 ? t('charts.periodAverage', { dayCount: daysPerPeriod }) : undefined}
    >
      <BarMarks
        plot={plot}
        tone={tone}
        bars={periods.map(({ value, days, end }) => ({
          value,
          isFlagged: days.every(({ isFlagged }) => isFlagged),
          isToday: end === today,
        }))}
      />
      {limitSteps.length > 0 && <ReferenceLine plot={plot} steps={limitSteps} toX={toX} tone="muted" />}
    </ChartFrame>
  );
}

/** One bar for each day, or for each few weeks of a long range. Until two days have one, it is one line of text. */
export function DailyBarChart({ bars, ...props }: DailyBarChartProps): ReactElement {
  const { t } = useTranslation();
  const barsInRange = bars.filter(({ date }) => date >= props.range.start && date <= props.range.end);
  if (barsInRange.length < 2) {
    return (
      <Text variant="secondary">
        {t(barsInRange.length === 0 ? 'charts.needsTwoEntries' : 'charts.needsNextDay')}
      </Text>
    );
  }
  return <BarPlot {...props} bars={barsInRange} />;
}
