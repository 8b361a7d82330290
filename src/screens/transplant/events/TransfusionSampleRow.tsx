import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import { getSampleDueDate, type TransplantEvent } from '../../../domain/transplant/event';
import { formatShortDate } from '../../../lib/formatDates';

export function TransfusionSampleRow({ transfusion }: { transfusion: TransplantEvent }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const dueDate = getSampleDueDate(transfusion.date);
  const isOverdue = dueDate < today;
  return (
    <Row
      icon={TestTube}
      tone={isOverdue ? 'warning' : 'labs'}
      title={t('careTeam.events.sample.title')}
      subtitle={t(isOverdue ? 'careTeam.events.sample.overdue' : 'careTeam.events.sample.due', {
        date: formatShortDate(dueDate, today),
      })}
      onPress={() => navigator.open('Samples')}
    />
  );
}
