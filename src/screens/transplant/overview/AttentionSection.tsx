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
import type { CalendarDate } from '../../../lib/dates';
import { formatShortDate } from '../../../lib/formatDates';
import { countAttentionItems, getTransplantAttention } from '../../../services/transplant/overview.service';
import { ChecklistAttentionRow } from '../checklist/ChecklistAttentionRow';
import { EventAttentionRow } from '../events/EventAttentionRow';
import { TransfusionSampleRow } from '../events/TransfusionSampleRow';
import { SampleRow } from '../pra/SampleRow';

const MAX_CHECKLIST_ROW_COUNT = 3;

function HoldFollowUpRow({ followUpOn }: { followUpOn: CalendarDate | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const subtitle = followUpOn
    ? t(followUpOn < today ? 'transplant.hold.followUpOverdue' : 'transplant.hold.followUpDue', {
        date: formatShortDate(followUpOn, today),
      })
    : t('transplant.hold.noFollowUp');
  return (
    <Row
      icon={CalendarClock}
      tone="warning"
      title={t('transplant.hold.followUp')}
      subtitle={subtitle}
      onPress={() => navigator.open('HoldFollowUp')}
    />
  );
}

export function AttentionSection({ status }: { status: ListingStatus }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const attention = useQuery(getTransplantAttention);
  const itemCount = useQuery(countAttentionItems);
  const hiddenItemCount = attention.checklistItems.length - MAX_CHECKLIST_ROW_COUNT;

  if (itemCount === 0) {
    return isListed(status) ? (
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
