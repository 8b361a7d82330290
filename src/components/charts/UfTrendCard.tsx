import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery, useToday } from '../../contexts/useQuery';
import { calculateDailyAverage } from '../../domain/dailyAverage';
import { isHemodialysis } from '../../domain/dialysis/session';
import { formatUfVolume } from '../../i18n/formatDialysis';
import { formatSignedNumber } from '../../lib/formatNumbers';
import { listDialysisDays } from '../../services/dialysis.service';
import { useRangeSelection } from '../RangeSelector';
import { DailyTrendCard, type TrendHeadline } from './DailyTrendCard';

export function UfTrendCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const selection = useRangeSelection(7);
  const days = useQuery(listDialysisDays, selection.range);
  const bars = days.flatMap(({ date, ufMl }) => (ufMl === undefined ? [] : [{ date, value: ufMl }]));

  function getHeadline(): TrendHeadline | undefined {
    const average = calculateDailyAverage(bars, today);
    if (average) {
      const isHemodialysisOnly = days.every(({ sessions }) =>
        sessions.every(({ kind }) => isHemodialysis(kind)),
      );
      return {
        value: formatSignedNumber(average.value),
        unit: t('dialysis.trend.perDay'),
        caption: t(isHemodialysisOnly ? 'dialysis.trend.hemodialysisAverage' : 'dialysis.trend.average', {
          count: average.dayCount,
        }),
      };
    }
    const [todayBar] = bars;
    return (
      todayBar && {
        value: formatSignedNumber(todayBar.value),
        unit: t('common.units.ml'),
        caption: t('dialysis.trend.todayOnly'),
      }
    );
  }

  return (
    <DailyTrendCard
      selection={selection}
      headline={getHeadline()}
      emptyMessage={t('dialysis.trend.noEntries')}
      chart={{ label: t('dialysis.trend.chart'), tone: 'dialysis', bars, formatValue: formatUfVolume }}
    />
  );
}
