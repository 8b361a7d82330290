import { cn } from 'heroui-native/utils';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { useFormIcon } from '../../../components/medications/formIcons';
import { useLogDoses } from '../../../components/medications/useLogDoses';
import { Row } from '../../../components/Row';
import { StatusPill } from '../../../components/StatusPill';
import { useIsStacked } from '../../../components/theme';
import { useWrite } from '../../../contexts/useWrite';
import { formatAmountAndNote, formatMedicationName } from '../../../i18n/formatMedications';
import { formatTime } from '../../../lib/formatDates';
import type { SnoozableDose } from '../../../services/medications/doseDay.service';
import { snoozeDoses } from '../../../services/medications/snooze.service';

export function DueDose({ dose }: { dose: SnoozableDose }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const logDoses = useLogDoses();
  const runWrite = useWrite();
  const { medication, snoozedUntil } = dose;
  const icon = useFormIcon(medication.form);

  function getButtonProps(action: 'taken' | 'skip' | 'snooze'): Omit<ButtonProps, 'onPress'> {
    const label = t(`medications.dose.${action}`);
    return {
      label,
      accessibleName: t('medications.dose.actionName', { action: label, name: medication.name }),
      variant: action === 'taken' ? 'solid' : 'neutral',
      className: cn('px-2', !isStacked && 'flex-1'),
    };
  }

  function handleSnooze(): void {
    runWrite({
      write: (runtime) => snoozeDoses(runtime, [dose.id]),
      message: t('medications.dose.snoozedMessage'),
    });
  }

  return (
    <View>
      <Row
        icon={icon}
        tone="meds"
        title={formatMedicationName(medication, dose)}
        subtitle={formatAmountAndNote(medication, dose.quantity)}
      />
      {snoozedUntil && (
        <View className="flex-row px-4 pb-3">
          <StatusPill
            icon={AlarmClock}
            tone="meds"
            label={t('medications.dose.snoozedUntil', { time: formatTime(snoozedUntil) })}
          />
        </View>
      )}
      <View className={cn('gap-2 px-4 pb-4', !isStacked && 'flex-row')}>
        <Button {...getButtonProps('taken')} requiresWrite onPress={() => logDoses([dose], 'taken')} />
        <Button {...getButtonProps('skip')} requiresWrite onPress={() => logDoses([dose], 'skipped')} />
        <Button
          {...getButtonProps('snooze')}
          isDisabled={snoozedUntil !== undefined || !medication.active}
          onPress={handleSnooze}
        />
      </View>
    </View>
  );
}
