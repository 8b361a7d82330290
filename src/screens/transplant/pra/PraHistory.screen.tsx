import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/Button';
import { DeletableRow } from '../../../components/DeletableRow';
import { EmptyState } from '../../../components/EmptyState';
import { Quantity } from '../../../components/Quantity';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { useDeleteRecord } from '../../../contexts/useWrite';
import { summarizePra, type PraEntry } from '../../../domain/transplant/pra';
import { formatPraPercent } from '../../../i18n/formatPra';
import { ListLayout } from '../../../layouts/List.layout';
import { formatDate } from '../../../lib/formatDates';
import { listPraEntries } from '../../../services/transplant/pra.service';
import { PraChartCard } from './PraChartCard';
import { SampleRow } from './SampleRow';

function PraEntryRow({ entry }: { entry: PraEntry }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  const percent = formatPraPercent(entry.percent);
  return (
    <DeletableRow
      title={formatDate(entry.date)}
      subtitle={[entry.type, entry.note].filter(Boolean).join(', ')}
      value={<Quantity value={percent} />}
      spokenValue={percent}
      requiresWrite
      onPress={() => navigator.open('PraEntry', { entryId: entry.id })}
      onDelete={() => deleteWithUndo('praEntry', entry.id, t('pra.deleted'))}
    />
  );
}

export function PraHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const entries = useQuery(listPraEntries);
  const summary = summarizePra(entries);

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('pra.add'),
    onPress: () => navigator.open('PraEntry'),
  };
  const sampleCard = (
    <RowGroup>
      <SampleRow />
    </RowGroup>
  );

  return (
    <ListLayout
      title={t('pra.title')}
      subtitle={t('pra.subtitle')}
      action={<IconButton variant="solid" {...addProps} />}
      emptyState={
        <>
          <EmptyState
            icon={ChartLine}
            tone="labs"
            title={t('pra.emptyTitle')}
            message={t('pra.emptyMessage')}
          >
            <Button {...addProps} />
          </EmptyState>
          {sampleCard}
        </>
      }
      top={
        <>
          {summary && <PraChartCard entries={entries} summary={summary} />}
          {sampleCard}
        </>
      }
      sections={[{ key: 'results', title: t('pra.results'), items: entries }]}
      renderRow={(entry) => <PraEntryRow entry={entry} />}
    />
  );
}
