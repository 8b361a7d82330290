import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Toggle } from '../../../components/Toggle';
import { useNavigator } from '../../../contexts/navigator';
import { useRecord, useToday } from '../../../contexts/useQuery';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { findStandardItem } from '../../../domain/transplant/standardChecklist';
import { formatDayAndTime } from '../../../i18n/format';
import { formatDate } from '../../../lib/formatDates';
import { useChecklistActions } from './useChecklistActions';

function BookingRow({ item }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const appointment = useRecord('appointment', item.appointmentId);
  const title = t(item.done ? 'checklist.detail.renewalBooking' : 'checklist.detail.booking');

  return appointment ? (
    <Row
      title={title}
      value={formatDayAndTime(appointment.startAt, today)}
      onPress={() => navigator.open('Appointment', { appointmentId: appointment.id })}
    />
  ) : (
    <Row
      title={title}
      value={item.bookedOn ? formatDate(item.bookedOn) : t('checklist.detail.noBooking')}
      requiresWrite
      onPress={() => navigator.open('ChecklistBooking', { itemId: item.id })}
    />
  );
}

export function ItemSettings({ item }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { updateItem } = useChecklistActions();
  const { id: itemId, done, validityMonths, isNotNeeded } = item;
  const hasAppointment = useRecord('appointment', item.appointmentId) !== undefined;
  const hasStandardValidity =
    validityMonths !== undefined && validityMonths === findStandardItem(itemId)?.validityMonths;

  return (
    <RowGroup>
      {done && !isNotNeeded && (
        <Toggle
          label={t('checklist.detail.centerHasResult')}
          description={t('checklist.detail.centerHasResultHint')}
          isOn={item.centerHasResult}
          requiresWrite
          onChange={(centerHasResult) => updateItem(item, { ...item, centerHasResult })}
        />
      )}
      {!isNotNeeded && <BookingRow item={item} />}
      {!isNotNeeded && !hasAppointment && (
        <Row
          title={t('checklist.detail.bookAppointment')}
          subtitle={t('checklist.detail.bookAppointmentHint')}
          requiresWrite
          onPress={() => navigator.open('AppointmentForm', { checklistItemId: itemId })}
        />
      )}
      {!isNotNeeded && (
        <Row
          title={t('checklist.detail.validity')}
          subtitle={hasStandardValidity ? t('checklist.detail.startingPoint') : undefined}
          value={
            validityMonths === undefined
              ? t('checklist.detail.noExpiry')
              : t('checklist.detail.months', { count: validityMonths })
          }
          requiresWrite
          onPress={() => navigator.open('ChecklistItemForm', { itemId })}
        />
      )}
      <Toggle
        label={t('checklist.status.notNeeded')}
        description={t('checklist.detail.notNeededHint')}
        isOn={isNotNeeded}
        requiresWrite
        onChange={(isOn) => updateItem(item, { ...item, isNotNeeded: isOn })}
      />
    </RowGroup>
  );
}
