import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import type { TransplantEvent } from '../../../domain/transplant/event';
import { formatShortDate } from '../../../lib/formatDates';
import { EVENT_ICONS } from './eventIcons';

/** An unreported event under "Needs attention". It opens the log, which has the coordinator's call button. */
export function EventAttentionRow({ event }: { event: TransplantEvent }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  return (
    <Row
      icon={EVENT_ICONS[event.kind]}
      tone="warning"
      title={t('careTeam.events.title')}
      subtitle={`${t(`careTeam.events.kinds.${event.kind}`)}, ${formatShortDate(event.date, today)}`}
      onPress={() => navigator.open('TransplantEvents')}
    />
  );
}
