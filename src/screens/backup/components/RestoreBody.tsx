import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { PointList } from '../../../components/PointList';
import { Toggle } from '../../../components/Toggle';
import { toCalendarDate } from '../../../lib/dates';
import { formatDate, formatTime } from '../../../lib/formatDates';
import type { RestorePlan } from '../../../services/backup/restorePlan.service';
import { describeProblem } from '../describeProblem';
import type { RestoreTask } from '../useRestore';
import { ErrorBanner } from './ErrorBanner';
import { FileCard } from './FileCard';
import { FileContents } from './FileContents';
import { TaskProgress } from './TaskProgress';

const STEPS = [
  { key: 'choose', icon: FolderOpen, tone: 'accent' },
  { key: 'review', icon: ListChecks, tone: 'dialysis' },
  { key: 'merge', icon: ShieldCheck, tone: 'success' },
] as const;

function Review({ task, plan }: { task: RestoreTask; plan: RestorePlan }): ReactElement {
  const { t } = useTranslation();
  const { exportedAt, displayName, newerRecords, deletedRecords } = plan;
  return (
    <>
      <FileCard
        title={displayName ?? t('backup.restore.unnamed')}
        message={t('backup.restore.exportedOn', {
          date: formatDate(toCalendarDate(exportedAt)),
          time: formatTime(exportedAt),
        })}
      />
      {deletedRecords.length > 0 && (
        <Toggle
          className="rounded-3xl border border-separator px-4"
          label={t('backup.restore.undelete', { count: deletedRecords.length })}
          description={t('backup.restore.undeleteHint')}
          isOn={task.shouldUndelete}
          onChange={task.setShouldUndelete}
        />
      )}
      {newerRecords.length + deletedRecords.length === 0 && (
        <Banner
          isAlert
          icon={CircleCheck}
          tone="success"
          title={t('backup.restore.upToDateTitle')}
          message={t('backup.restore.upToDateMessage')}
        />
      )}
      <FileContents recordCounts={plan.recordCounts} />
    </>
  );
}

export function RestoreBody({ task }: { task: RestoreTask }): ReactElement {
  const { t } = useTranslation();
  const { state, fraction } = task;
  switch (state.step) {
    case 'choose':
      if (state.problem) return <ErrorBanner {...describeProblem(state.problem)} />;
      return (
        <PointList
          points={STEPS.map(({ key, ...appearance }) => ({
            ...appearance,
            title: t(`backup.restore.steps.${key}.title`),
            message: t(`backup.restore.steps.${key}.message`),
          }))}
        />
      );
    case 'check':
      return <TaskProgress label={t('backup.restore.checking')} fraction={fraction} />;
    case 'review':
      return <Review task={task} plan={state.plan} />;
    case 'restore':
    case 'done':
      return (
        <TaskProgress
          label={t('backup.restore.restoring')}
          fraction={fraction}
          hint={t('backup.restore.keepOpen')}
        />
      );
    case 'failed':
      return (
        <ErrorBanner title={t('backup.restore.failedTitle')} message={t('backup.restore.failedMessage')} />
      );
  }
}
