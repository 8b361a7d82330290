import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { isListed, type ListingStatus } from '../../../domain/transplant/listing';
import { formatDueDate } from '../../../i18n/formatTransplant';
import type { CalendarDate } from '../../../lib/dates';
import { getTransplantAttention, isTrackingDueDates } from '../../../services/transplant/overview.service';
import { ChecklistAttentionRow } from '../checklist/ChecklistAttentionRow';
import { EventAttentionRow } from '../events/EventAttentionRow';
import { SampleRow } from '../pra/SampleRow';
import { TransfusionSampleRow } from '../pra/TransfusionSampleRow';

const MAX_CHECKLIST_ROW_COUNT = 3;

function HoldFollowUpRow({ followUpOn }: { followUpOn: CalendarDate | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  return (
    <Row
      icon={CalendarClock}
      tone="warning"
      title={t('transplant.hold.followUp')}
      subtitle={followUpOn ? formatDueDate(followUpOn, today) : t('transplant.hold.noFollowUp')}
      onPress={() => navigator.open('HoldFollowUp')}
    />
  );
}

export function AttentionSection({ status }: { status: ListingStatus }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const attention = useQuery(getTransplantAttention);
  const isTracking = useQuery(isTrackingDueDates);
  const hiddenItemCount = attention.checklistItems.length - MAX_CHECKLIST_ROW_COUNT;

  if (attention.itemCount === 0) {
    return isListed(status) && isTracking ? (
      <RowGroup>
        <Row
          icon={CircleCheck}
          tone="success"
          title={t('transplant.overview.nothingDue')}
          subtitle={t('transplant.overview.nothingDueHint')}
        />
      </RowGroup>
    ) : null;
  }

  return (
    <>
      <SectionHeader title={t('transplant.overview.needsAttention')} />
      <RowGroup>
        {attention.holdChange && <HoldFollowUpRow followUpOn={attention.holdChange.hold?.followUpOn} />}
        {attention.checklistItems.slice(0, MAX_CHECKLIST_ROW_COUNT).map((item) => (
          <ChecklistAttentionRow key={item.id} attention={item} />
        ))}
        {hiddenItemCount > 0 && (
          <Row
            icon={ListChecks}
            title={t('transplant.overview.moreItems', { count: hiddenItemCount })}
            onPress={() => navigator.open('Checklist')}
          />
        )}
        {attention.isSampleDue && <SampleRow />}
        {attention.pendingTransfusions.map((event) => (
          <TransfusionSampleRow key={event.id} transfusion={event} />
        ))}
        {attention.unreportedEvents.map((event) => (
          <EventAttentionRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </>
  );
}
