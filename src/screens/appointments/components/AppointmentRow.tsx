import { cn } from 'heroui-native/utils';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeletableRow } from '../../../components/DeletableRow';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TINT_CLASSES, useIsStacked } from '../../../components/theme';
import { useToday } from '../../../contexts/useQuery';
import { getDurationMs, type Appointment } from '../../../domain/appointments/appointment';
import { formatDay, formatDayAndTime, formatDuration } from '../../../i18n/format';
import { countDaysBetween, MINUTE_MS, toCalendarDate } from '../../../lib/dates';
import { formatDate, formatTime } from '../../../lib/formatDates';
import { TYPE_STYLES } from '../typeStyles';
import { useDeleteAppointment } from '../useDeleteAppointment';

/** Decorative: the row's accessible name has the date. Its opaque base keeps the contrast on a selected row. */
function DateTile({ appointment: { type, startAt } }: { appointment: Appointment }): ReactElement {
  const { tone } = TYPE_STYLES[type];
  return (
    <View aria-hidden className="rounded-2xl bg-surface">
      <View className={cn('size-12 items-center justify-center rounded-2xl', TINT_CLASSES[tone])}>
        <Text variant="axis" tone={tone} className="font-semibold">
          {formatDate(toCalendarDate(startAt), 'shortWeekday')}
        </Text>
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1} className="leading-5 tabular-nums">
          {new Date(startAt).getDate()}
        </Text>
      </View>
    </View>
  );
}

interface AppointmentRowProps {
  appointment: Appointment;
  isSelected: boolean;
  onPress(): void;
}

export function AppointmentRow({ appointment, isSelected, onPress }: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStacked();
  const deleteAppointment = useDeleteAppointment();
  const { title, startAt, location, series } = appointment;
  const date = toCalendarDate(startAt);
  // The tile shows the date, so the text names the day only when it is within a day of today or the tile is hidden.
  const namesDay = isStacked || Math.abs(countDaysBetween(today, date)) <= 1;
  const timeText = namesDay
    ? formatDayAndTime(startAt, today)
    : `${formatTime(startAt)}, ${formatDuration(Math.round(getDurationMs(appointment) / MINUTE_MS))}`;

  return (
    <DeletableRow
      leading={!isStacked && <DateTile appointment={appointment} />}
      title={title}
      subtitle={[timeText, location?.split('\n')[0]].filter(Boolean).join('\n')}
      value={series && !isStacked && <Icon icon={Repeat} tone="muted" size={16} />}
      spokenValue={[!namesDay && formatDay(date, today), series && t('appointments.list.repeats')]
        .filter(Boolean)
        .join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      onDelete={() => deleteAppointment(appointment, 'one')}
    />
  );
}
