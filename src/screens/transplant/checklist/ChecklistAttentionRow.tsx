import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import type { ChecklistAttention } from '../../../services/transplant/checklist.service';
import { describeBooking, describeValidity } from './checklistText';
import { STATUS_STYLES } from './statusStyles';

/** One result of `listChecklistAttention`. It opens the item, where it can be booked or renewed. */
export function ChecklistAttentionRow({ attention }: { attention: ChecklistAttention }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { item, status, validUntil } = attention;
  const lines = [describeValidity(validUntil, today), item.bookedOn && describeBooking(item.bookedOn, today)];
  return (
    <Row
      {...STATUS_STYLES[status]}
      title={t(`checklist.attention.${status}`, { title: item.title })}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigator.open('ChecklistItem', { itemId: item.id })}
    />
  );
}
