import Check from 'lucide-react-native/icons/check';
import TestTube from 'lucide-react-native/icons/test-tube';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { StatusPill } from '../../../components/StatusPill';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import { countDaysBetween } from '../../../lib/dates';
import { formatShortDate } from '../../../lib/formatDates';
import { deleteRecord } from '../../../services/records.service';
import { getSampleStatus, markSampleSent } from '../../../services/transplant/sample.service';

/** The next antibody sample with Mark sent. With `opensSamples`, the row opens the samples page. */
export function SampleRow({ opensSamples = true }: { opensSamples?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const today = useToday();
  const { next, lastSentOn, isStopped, needsAttention } = useQuery(getSampleStatus);
  const dueOn = isStopped ? undefined : next?.dueOn;
  const isOverdue = dueOn !== undefined && dueOn < today;

  function describeStatus(): string {
    if (dueOn === undefined) {
      if (lastSentOn) return t('pra.sample.lastSent', { date: formatShortDate(lastSentOn, today) });
      return t('pra.sample.notSetUp');
    }
    const date = formatShortDate(dueOn, today);
    const dayCount = countDaysBetween(today, dueOn);
    if (isOverdue) return t('pra.sample.overdue', { date });
    if (dayCount === 0) return t('pra.sample.dueToday');
    if (dayCount === 1) return t('pra.sample.dueTomorrow');
    return needsAttention ? t('pra.sample.dueInDays', { dayCount }) : t('pra.sample.dueOn', { date });
  }

  function markSent(): void {
    runWrite({
      write: markSampleSent,
      undo: (runtime, sample) => deleteRecord(runtime, 'antibodySample', sample.id),
      message: t('pra.sample.markedSent'),
    });
  }

  function renderAction(): ReactElement | undefined {
    if (lastSentOn === today) return <StatusPill icon={Check} tone="success" label={t('pra.sample.sent')} />;
    // Before the first use, the row leads to the page that explains samples.
    if (!next && !lastSentOn) return undefined;
    return (
      <Button
        variant="tinted"
        size="small"
        requiresWrite
        label={t('pra.sample.markSent')}
        onPress={markSent}
      />
    );
  }

  return (
    <Row
      icon={isOverdue ? TriangleAlert : TestTube}
      tone={isOverdue ? 'warning' : 'labs'}
      title={t('pra.sample.title')}
      subtitle={describeStatus()}
      onPress={opensSamples ? () => navigator.open('Samples') : undefined}
      action={renderAction()}
    />
  );
}
