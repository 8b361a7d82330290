import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery, useToday } from '../../contexts/useQuery';
import { formatDay } from '../../i18n/format';
import { ListLayout } from '../../layouts/List.layout';
import { DetailPaneContext } from '../../layouts/pane';
import { usePageLimit } from '../../layouts/usePageLimit';
import { groupBy } from '../../lib/collections';
import { toCalendarDate } from '../../lib/dates';
import { listReadings } from '../../services/vitals/readings.service';
import { LogVitalsButton, VitalsEmptyState } from './components/LogVitalsControls';
import { ReadingRow } from './components/ReadingRow';

const READINGS_PER_PAGE = 30;

export function VitalReadingsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isDetailPane = use(DetailPaneContext);
  const { limit, loadNextPage } = usePageLimit(READINGS_PER_PAGE);
  const readings = useQuery(listReadings, limit);

  const sections = [...groupBy(readings, ({ takenAt }) => toCalendarDate(takenAt))].map(([date, items]) => ({
    key: date,
    title: formatDay(date, today),
    items,
  }));
  return (
    <ListLayout
      title={t('vitals.readings.title')}
      subtitle={t('vitals.readings.subtitle')}
      // A tablet shows this list beside the trends, which have the same button.
      action={isDetailPane ? undefined : <LogVitalsButton isIconOnly />}
      emptyState={<VitalsEmptyState />}
      sections={sections}
      renderRow={(reading) => <ReadingRow reading={reading} />}
      onEndReached={readings.length === limit ? loadNextPage : undefined}
    />
  );
}
