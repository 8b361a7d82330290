import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FORM_ICONS } from '../../../components/medications/formIcons';
import { useLogDoses } from '../../../components/medications/useLogDoses';
import { Row } from '../../../components/Row';
import { useDoubleTapGuard } from '../../../components/useDoubleTapGuard';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import type { Dose } from '../../../domain/medications/dose';
import { formatDayAndTime } from '../../../i18n/format';
import { formatMedicationName } from '../../../i18n/formatMedications';
import { formatTime } from '../../../lib/formatDates';
import { getNextDose, isDoseDue } from '../../../services/medications/dose.service';
import { listMedications } from '../../../services/medications/medication.service';

function MarkTakenButton({ dose }: { dose: Dose }): ReactElement {
  const { t } = useTranslation();
  const logDoses = useLogDoses();
  // The following dose takes over the button at once, so a double tap would mark both.
  const handlePress = useDoubleTapGuard(() => logDoses([dose], 'taken'));

  const label = t('medications.dose.markTaken');
  return (
    <Button
      size="small"
      variant="tinted"
      requiresWrite
      label={label}
      accessibleName={t('medications.dose.actionName', { action: label, name: dose.medication.name })}
      onPress={handlePress}
    />
  );
}

function NoDoseRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isEmpty = useQuery(listMedications).length === 0;
  return (
    <Row
      icon={Pill}
      tone="meds"
      title={t(isEmpty ? 'medications.home.emptyTitle' : 'medications.home.noneTitle')}
      subtitle={t(isEmpty ? 'medications.home.emptyMessage' : 'medications.home.noneMessage')}
      requiresWrite={isEmpty}
      onPress={() => navigator.open(isEmpty ? 'MedicationForm' : 'Meds')}
    />
  );
}

export function NextDoseRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const dose = useQuery(getNextDose);
  const isDue = useQuery(isDoseDue, dose?.scheduledAt);
  if (!dose) return <NoDoseRow />;

  const isLaterDay = dose.date > today;
  return (
    <Row
      icon={FORM_ICONS[dose.medication.form]}
      tone="meds"
      title={formatMedicationName(dose.medication, dose)}
      subtitle={
        isLaterDay
          ? formatDayAndTime(dose.scheduledAt, today)
          : t(isDue ? 'medications.home.due' : 'medications.home.next', {
              time: formatTime(dose.scheduledAt),
            })
      }
      isActionWide
      action={isLaterDay ? undefined : <MarkTakenButton dose={dose} />}
      onPress={() => navigator.open('Meds')}
    />
  );
}
