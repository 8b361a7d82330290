import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HAND_OFF_ICONS } from '../../../components/contacts/HandOffButton';
import { useHandOff } from '../../../components/contacts/useHandOff';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useQuery, useRecord } from '../../../contexts/useQuery';
import { hasEnded, type Appointment } from '../../../domain/appointments/appointment';
import { formatDay } from '../../../i18n/format';
import { countDaysBetween, toCalendarDate } from '../../../lib/dates';
import { formatDate } from '../../../lib/formatDates';
import { getNow } from '../../../services/clock.service';
import { formatTimeRange } from '../appointmentText';
import { TYPE_STYLES } from '../typeStyles';

function TimingPill({ appointment, now }: { appointment: Appointment; now: Date }): ReactElement {
  const { t } = useTranslation();
  if (hasEnded(appointment, now)) {
    return <StatusPill icon={Check} tone="muted" label={t('appointments.detail.ended')} />;
  }
  if (appointment.startAt <= now.toISOString()) {
    return <StatusPill icon={Clock} tone="success" label={t('appointments.detail.inProgress')} />;
  }
  const today = toCalendarDate(now);
  const date = toCalendarDate(appointment.startAt);
  const count = countDaysBetween(today, date);
  const label = count > 1 ? t('appointments.detail.inDays', { count }) : formatDay(date, today);
  return <StatusPill icon={Clock} tone="foreground" label={label} />;
}

/** What and when, above Directions and Call. With no location, Directions uses the contact's address. */
export function AppointmentSummaryCard({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const now = useQuery(getNow);
  const handOff = useHandOff();
  const isStacked = useIsStacked();
  const contact = useRecord('careContact', appointment.contactId);
  const date = toCalendarDate(appointment.startAt);
  const isThisYear = new Date(appointment.startAt).getFullYear() === now.getFullYear();
  const address = appointment.location ?? contact?.address;
  const handOffs = [
    ...(address ? [{ kind: 'directions', value: address } as const] : []),
    ...(contact?.phone ? [{ kind: 'call', value: contact.phone } as const] : []),
  ];

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap gap-2">
        <StatusPill {...TYPE_STYLES[appointment.type]} label={t(`appointments.types.${appointment.type}`)} />
        <TimingPill appointment={appointment} now={now} />
      </View>
      <View className="gap-2">
        <Text variant="stat" role="heading">
          {appointment.title}
        </Text>
        <View>
          <Text variant="label">{formatDate(date, isThisYear ? 'longWeekdayDate' : 'monthDayYear')}</Text>
          <Text tone="muted">{formatTimeRange(appointment)}</Text>
        </View>
        {address ? (
          <Text selectable tone="muted">
            {address}
          </Text>
        ) : null}
      </View>
      {handOffs.length > 0 && (
        <View className={cn('gap-2', !isStacked && 'flex-row')}>
          {handOffs.map(({ kind, value }, index) => (
            <Button
              key={kind}
              variant={index === 0 ? 'solid' : 'tinted'}
              icon={HAND_OFF_ICONS[kind]}
              label={t(`careTeam.handOff.${kind}.action`)}
              className={cn('px-3', !isStacked && 'flex-1')}
              onPress={() => handOff[kind](value)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
