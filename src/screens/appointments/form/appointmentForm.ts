import { z } from 'zod';

import { createAddressInput } from '../../../components/contacts/contactInputs';
import { createTextInput } from '../../../components/forms/inputSchemas';
import {
  addMilliseconds,
  APPOINTMENT_TYPES,
  getDurationMs,
  MAX_DURATION_MS,
  type Appointment,
  type AppointmentFields,
  type AppointmentType,
} from '../../../domain/appointments/appointment';
import { listRuleDates, MAX_SERIES_MONTHS, type RepeatRule } from '../../../domain/appointments/series';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { t } from '../../../i18n';
import {
  addCalendarDays,
  addCalendarMonths,
  HOUR_MS,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../../../lib/dates';
import { formatDate } from '../../../lib/formatDates';

export const NO_REMINDER = 'none';
const DEFAULT_START_TIME: ClockTime = '09:00';
const DEFAULT_REMIND_MIN = 120;
const DEFAULT_SERIES_MONTHS = 3;

export interface AppointmentFormValues {
  type: AppointmentType;
  title: string;
  startAt: Instant;
  endAt: Instant;
  location: string;
  contactId: string | null;
  remindMin: number | typeof NO_REMINDER;
  mirror: boolean;
  /** For an occurrence of a series, this selects "This and following". */
  isRepeating: boolean;
  weekdays: number[];
  until: CalendarDate;
}

export interface AppointmentFormOutput {
  fields: AppointmentFields;
  rule?: RepeatRule;
}

/** A series that already ends later than the limit keeps its end. */
export function getLatestUntil(startAt: Instant, seriesEnd: CalendarDate | undefined): CalendarDate {
  const limit = addCalendarMonths(toCalendarDate(startAt), MAX_SERIES_MONTHS);
  return seriesEnd !== undefined && seriesEnd > limit ? seriesEnd : limit;
}

export function getDefaultUntil(startAt: Instant): CalendarDate {
  return addCalendarMonths(toCalendarDate(startAt), DEFAULT_SERIES_MONTHS);
}

function findEndError(times: Pick<Appointment, 'startAt' | 'endAt'>): string | undefined {
  const durationMs = getDurationMs(times);
  if (durationMs <= 0) return t('appointments.form.endBeforeStart');
  return durationMs > MAX_DURATION_MS ? t('appointments.form.tooLong') : undefined;
}

function findUntilError(
  startAt: Instant,
  rule: RepeatRule,
  seriesEnd: CalendarDate | undefined,
): string | undefined {
  const start = toCalendarDate(startAt);
  const latest = getLatestUntil(startAt, seriesEnd);
  if (rule.until > latest) return t('appointments.form.untilTooLate', { date: formatDate(latest) });
  // The last occurrence of a series may have been moved off its weekdays.
  const hasOccurrence =
    (start === seriesEnd && start === rule.until) || listRuleDates(start, rule).length > 0;
  return hasOccurrence ? undefined : t('appointments.form.noOccurrences');
}

/** A blank title becomes the name of the type. */
export function createAppointmentFormSchema(
  seriesEnd?: CalendarDate,
): z.ZodType<AppointmentFormOutput, AppointmentFormValues> {
  return z
    .object({
      type: z.enum(APPOINTMENT_TYPES),
      title: createTextInput(t('appointments.fields.title')),
      startAt: z.string(),
      endAt: z.string(),
      location: createAddressInput(t('appointments.fields.location')),
      contactId: z.string().nullable(),
      remindMin: z.union([z.number(), z.literal(NO_REMINDER)]),
      mirror: z.boolean(),
      isRepeating: z.boolean(),
      weekdays: z.array(z.number()),
      until: z.string(),
    })
    .transform(({ isRepeating, weekdays, until, title, contactId, remindMin, ...fields }, context) => {
      function addError(name: keyof AppointmentFormValues, message: string | undefined): void {
        if (message) context.addIssue({ code: 'custom', path: [name], message });
      }

      const rule = isRepeating ? { weekdays, until } : undefined;
      addError('endAt', findEndError(fields));
      if (rule?.weekdays.length === 0) addError('weekdays', t('forms.errors.noWeekdays'));
      else if (rule) addError('until', findUntilError(fields.startAt, rule, seriesEnd));

      return {
        rule,
        fields: {
          ...fields,
          title: title ?? t(`appointments.defaultTitles.${fields.type}`),
          contactId: contactId ?? undefined,
          remindMin: remindMin === NO_REMINDER ? undefined : remindMin,
        },
      };
    });
}

/** Opens on tomorrow morning, or on the date already booked for `item`. */
export function createNewValues(today: CalendarDate, item?: ChecklistItem): AppointmentFormValues {
  const startAt = toLocalDate(item?.bookedOn ?? addCalendarDays(today, 1), DEFAULT_START_TIME).toISOString();
  return {
    type: item ? 'other' : 'doctor',
    title: item?.title ?? '',
    startAt,
    endAt: addMilliseconds(startAt, HOUR_MS),
    location: '',
    contactId: null,
    remindMin: DEFAULT_REMIND_MIN,
    mirror: false,
    isRepeating: false,
    weekdays: [],
    until: getDefaultUntil(startAt),
  };
}

export function createEditValues(appointment: Appointment, seriesEnd?: CalendarDate): AppointmentFormValues {
  const { type, title, startAt, endAt, location, contactId, remindMin, mirror, series } = appointment;
  return {
    type,
    title,
    startAt,
    endAt,
    mirror,
    location: location ?? '',
    contactId: contactId ?? null,
    remindMin: remindMin ?? NO_REMINDER,
    isRepeating: false,
    weekdays: series?.weekdays ?? [],
    until: seriesEnd ?? getDefaultUntil(startAt),
  };
}
