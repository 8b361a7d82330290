import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/Button';
import { DeletableRow } from '../../../components/DeletableRow';
import { EmptyState } from '../../../components/EmptyState';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { useDeleteRecord } from '../../../contexts/useWrite';
import type { AntibodySample } from '../../../domain/transplant/sample';
import { ListLayout } from '../../../layouts/List.layout';
import { usePageLimit } from '../../../layouts/usePageLimit';
import { formatDate } from '../../../lib/formatDates';
import {
  getSampleStatus,
  listSamples,
  SAMPLES_PER_PAGE,
  type SampleStatus,
} from '../../../services/transplant/sample.service';
import { SampleRow } from './SampleRow';
import { TransfusionSamples } from './TransfusionSamples';

function SentDateRow({ sample }: { sample: AntibodySample }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  return (
    <DeletableRow
      icon={Send}
      tone="labs"
      title={formatDate(sample.sentOn)}
      requiresWrite
      onPress={() => navigator.open('Sample', { sampleId: sample.id })}
      onDelete={() => deleteWithUndo('antibodySample', sample.id, t('pra.sample.deleted'))}
    />
  );
}

function ScheduleRow({ status: { next, isStopped } }: { status: SampleStatus }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const title = t('pra.sample.schedule.title');
  if (isStopped)
    return <Row icon={BellOff} tone="muted" title={title} subtitle={t('pra.sample.schedule.stopped')} />;
  return (
    <Row
      icon={Bell}
      title={title}
      subtitle={
        next ? t(`pra.sample.schedule.intervals.${next.intervalMonths}`) : t('pra.sample.setReminder')
      }
      requiresWrite
      onPress={() => navigator.open('SampleSchedule')}
    />
  );
}

export function SamplesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { limit, loadNextPage } = usePageLimit(SAMPLES_PER_PAGE);
  const samples = useQuery(listSamples, limit);
  const status = useQuery(getSampleStatus);

  const statusCards = (
    <>
      {status.next && <NotificationBanner />}
      <TransfusionSamples opensSamples={false} />
      {(status.next ?? status.lastSentOn) && (
        <RowGroup>
          <SampleRow opensSamples={false} />
          <ScheduleRow status={status} />
        </RowGroup>
      )}
    </>
  );

  return (
    <ListLayout
      title={t('pra.sample.page.title')}
      subtitle={t('pra.sample.page.subtitle')}
      action={
        <IconButton
          variant="solid"
          icon={Plus}
          requiresWrite
          label={t('pra.sample.page.add')}
          onPress={() => navigator.open('Sample')}
        />
      }
      emptyState={
        <>
          {statusCards}
          <EmptyState
            icon={TestTube}
            tone="labs"
            title={t('pra.sample.page.emptyTitle')}
            message={t('pra.sample.page.emptyMessage')}
          >
            {!status.next && !status.isStopped && (
              <Button
                icon={Bell}
                requiresWrite
                label={t('pra.sample.setReminder')}
                onPress={() => navigator.open('SampleSchedule')}
              />
            )}
          </EmptyState>
        </>
      }
      top={statusCards}
      sections={[{ key: 'sent', title: t('pra.sample.page.datesSent'), items: samples }]}
      renderRow={(sample) => <SentDateRow sample={sample} />}
      onEndReached={samples.length === limit ? loadNextPage : undefined}
    />
  );
}
