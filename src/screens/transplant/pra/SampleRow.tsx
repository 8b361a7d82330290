import Check from 'lucide-react-native/icons/check';
import TestTube from 'lucide-react-native/icons/test-tube';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { StatusPill } from '../../../components/StatusPill';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { formatDueDate } from '../../../i18n/formatTransplant';
import { formatShortDate } from '../../../lib/formatDates';
import { getSampleStatus } from '../../../services/transplant/sample.service';
import { MarkSentButton } from './MarkSentButton';

/** The next antibody sample with Mark sent. With `opensSamples`, the row opens the samples page. */
export function SampleRow({ opensSamples = true }: { opensSamples?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { next, lastSentOn, isStopped } = useQuery(getSampleStatus);
  const dueOn = isStopped ? undefined : next?.dueOn;
  const isOverdue = dueOn !== undefined && dueOn < today;

  function describeStatus(): string {
    if (dueOn) return formatDueDate(dueOn, today);
    if (lastSentOn) return t('pra.sample.lastSent', { date: formatShortDate(lastSentOn, today) });
    return t('pra.sample.notSetUp');
  }

  function renderAction(): ReactElement | undefined {
    if (lastSentOn === today) return <StatusPill icon={Check} tone="success" label={t('pra.sample.sent')} />;
    // Before the first use, the row leads to the page that explains samples.
    if (!next && !lastSentOn) return undefined;
    return isStopped ? undefined : <MarkSentButton />;
  }

  return (
    <Row
      icon={isOverdue ? TriangleAlert : TestTube}
      tone={isOverdue ? 'warning' : 'labs'}
      title={t('pra.sample.title')}
      subtitle={describeStatus()}
      onPress={opensSamples ? () => navigator.open('Samples') : undefined}
      isActionWide
      action={renderAction()}
    />
  );
}
