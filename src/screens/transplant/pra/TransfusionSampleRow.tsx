import TestTube from 'lucide-react-native/icons/test-tube';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import { getSampleDueDate, type TransplantEvent } from '../../../domain/transplant/event';
import { formatDueDate } from '../../../i18n/formatTransplant';
import { formatShortDate } from '../../../lib/formatDates';
import { MarkSentButton } from './MarkSentButton';

interface TransfusionSampleRowProps {
  transfusion: TransplantEvent;
  opensSamples?: boolean;
}

/** It offers Mark sent from the due date only, because an earlier sample does not count. */
export function TransfusionSampleRow({
  transfusion,
  opensSamples = true,
}: TransfusionSampleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const dueOn = getSampleDueDate(transfusion.date);
  const isEarly = today < dueOn;
  const isOverdue = dueOn < today;
  return (
    <Row
      icon={isOverdue ? TriangleAlert : TestTube}
      tone={isOverdue ? 'warning' : 'labs'}
      title={t('careTeam.events.sample.title')}
      subtitle={
        isEarly
          ? t('careTeam.events.sample.notBefore', { date: formatShortDate(dueOn, today) })
          : formatDueDate(dueOn, today)
      }
      onPress={opensSamples ? () => navigator.open('Samples') : undefined}
      action={!isEarly && <MarkSentButton />}
    />
  );
}
