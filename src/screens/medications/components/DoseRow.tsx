import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormIcon } from '../../../components/medications/formIcons';
import { Row } from '../../../components/Row';
import { StatusPill } from '../../../components/StatusPill';
import { useNavigator } from '../../../contexts/navigator';
import { isCorrection, type Dose } from '../../../domain/medications/dose';
import { formatAmountAndNote, formatMedicationName, formatQuantity } from '../../../i18n/formatMedications';
import { formatTime } from '../../../lib/formatDates';
import { STATUS_APPEARANCES } from '../doseAppearance';

/** Opens the sheet that logs or corrects the dose. `title` replaces the medication's name. */
export function DoseRow({ dose, title }: { dose: Dose; title?: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { medication, status, quantity, scheduledAt, actedAt } = dose;
  const icon = useFormIcon(medication.form);
  const isPending = status === 'pending';
  const amount = isPending
    ? formatAmountAndNote(medication, quantity)
    : formatQuantity(quantity, medication.form);
  const hasTakenTime = status === 'taken' && actedAt !== undefined && !isCorrection({ scheduledAt, actedAt });
  const statusLabel = t(`medications.statuses.${status}`);

  return (
    <Row
      icon={icon}
      tone="meds"
      title={title ?? formatMedicationName(medication, dose)}
      subtitle={hasTakenTime ? t('medications.dose.takenAt', { amount, time: formatTime(actedAt) }) : amount}
      value={isPending ? undefined : <StatusPill label={statusLabel} {...STATUS_APPEARANCES[status]} />}
      spokenValue={statusLabel}
      hasChevron={isPending}
      onPress={() => navigator.open('Dose', { doseId: dose.id })}
    />
  );
}
