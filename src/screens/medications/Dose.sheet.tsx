import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useLogDoses } from '../../components/medications/useLogDoses';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import { useDeleteRecord } from '../../contexts/useWrite';
import { isLogged, type LoggedStatus } from '../../domain/medications/dose';
import { formatDay, formatDayAndTime } from '../../i18n/format';
import { formatAmountAndNote, formatMedicationName } from '../../i18n/formatMedications';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { formatClockTime } from '../../lib/formatDates';
import { findDose } from '../../services/medications/dose.service';
import { STATUS_APPEARANCES } from './doseAppearance';

/** Logs one dose, or corrects it. */
export function DoseSheet({ doseId }: { doseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const logDoses = useLogDoses();
  const deleteWithUndo = useDeleteRecord();
  const dose = useQuery(findDose, doseId);
  if (!dose) return <MissingRecordSheet />;

  const { medication, status, actedAt } = dose;
  const handleLog = (newStatus: LoggedStatus): void => {
    if (logDoses([dose], newStatus)) navigator.goBack();
  };
  const handleClear = (): void => {
    if (deleteWithUndo('doseEvent', doseId, t('medications.dose.clearedMessage'))) navigator.goBack();
  };

  return (
    <SheetLayout
      title={formatMedicationName(medication, dose)}
      subtitle={t('common.dayAndTime', {
        day: formatDay(dose.date, today),
        time: formatClockTime(dose.time),
      })}
      footer={
        <View className="gap-2">
          {status !== 'taken' && (
            <Button
              size="large"
              icon={Check}
              requiresWrite
              label={t('medications.dose.markTaken')}
              onPress={() => handleLog('taken')}
            />
          )}
          {status !== 'skipped' && !dose.isUnscheduled && (
            <Button
              size="large"
              variant="neutral"
              requiresWrite
              label={t('medications.dose.markSkipped')}
              onPress={() => handleLog('skipped')}
            />
          )}
          {isLogged(dose) && (
            <Button
              variant="plain"
              tone="danger"
              requiresWrite
              label={t('medications.dose.clear')}
              onPress={handleClear}
            />
          )}
        </View>
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="shrink">
          <Text variant="label">{formatAmountAndNote(medication, dose.quantity)}</Text>
          {actedAt && (
            <Text variant="secondary">
              {t('medications.dose.logged', { time: formatDayAndTime(actedAt, today) })}
            </Text>
          )}
        </View>
        <StatusPill label={t(`medications.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
      </View>
    </SheetLayout>
  );
}
