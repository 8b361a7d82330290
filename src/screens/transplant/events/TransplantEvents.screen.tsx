import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { ListLayout } from '../../../layouts/List.layout';
import { usePageLimit } from '../../../layouts/usePageLimit';
import {
  EVENTS_PER_PAGE,
  listReportedEvents,
  listUnreportedEvents,
} from '../../../services/transplant/event.service';
import { CoordinatorCard } from '../coordinator/CoordinatorCard';
import { TransfusionSamples } from '../pra/TransfusionSamples';
import { EventRow } from './EventRow';

export function TransplantEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { limit, loadNextPage } = usePageLimit(EVENTS_PER_PAGE);
  const unreportedEvents = useQuery(listUnreportedEvents);
  const reportedEvents = useQuery(listReportedEvents, limit);

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('careTeam.events.add'),
    onPress: () => navigator.open('TransplantEvent'),
  };
  const sections = [
    { key: 'unreported', title: t('careTeam.events.unreported'), items: unreportedEvents },
    { key: 'reported', title: t('careTeam.events.reported'), items: reportedEvents },
  ].filter(({ items }) => items.length > 0);

  return (
    <ListLayout
      title={t('careTeam.events.title')}
      subtitle={t('careTeam.events.subtitle')}
      action={<IconButton variant="solid" {...addProps} />}
      emptyState={
        <>
          <CoordinatorCard />
          <EmptyState
            icon={MessageCircle}
            tone="success"
            title={t('careTeam.events.emptyTitle')}
            message={t('careTeam.events.emptyMessage')}
          >
            <Button {...addProps} />
          </EmptyState>
        </>
      }
      top={
        <>
          <CoordinatorCard />
          <TransfusionSamples />
        </>
      }
      sections={sections}
      renderRow={(event) => <EventRow event={event} />}
      onEndReached={reportedEvents.length === limit ? loadNextPage : undefined}
    />
  );
}
