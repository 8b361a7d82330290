import type {
  Appointment,
  AppointmentChange,
  AppointmentFields,
} from '../../domain/appointments/appointment';
import { planSeries, type RepeatRule, type SeriesScope } from '../../domain/appointments/series';
import { toCalendarDate, toLocalDate } from '../../lib/dates';
import type { Runtime } from '../runtime';
import { commitChange } from './appointmentChange';
import { listOccurrences } from './appointments.service';

export interface AppointmentEdit {
  /** The appointment to edit, or an unused id. Repeating an edit with the same id adds no duplicate. */
  id: string;
  fields: AppointmentFields;
  /** Applies `fields` to this and the following occurrences. With no rule, only this one changes. */
  rule?: RepeatRule;
}

function planEdit(runtime: Runtime, { id, fields, rule }: AppointmentEdit): AppointmentChange {
  const previous = runtime.records.get('appointment', id);
  if (!rule) return { saved: [{ ...fields, id, series: previous?.series }], deletedIds: [] };

  const seriesId = previous?.series?.id ?? id;
  // A schedule that is moved earlier also replaces the occurrences that it now overlaps.
  const earliestStart = previous && previous.startAt < fields.startAt ? previous.startAt : fields.startAt;
  const from = toLocalDate(toCalendarDate(earliestStart)).toISOString();
  return planSeries({
    seriesId,
    fields,
    rule,
    replaced: listOccurrences(runtime, seriesId, from),
    createId: () => runtime.ports.idGenerator.createId(),
  });
}

/** Returns the argument of `undoAppointmentChange`. */
export function saveAppointment(runtime: Runtime, edit: AppointmentEdit): AppointmentChange {
  return commitChange(runtime, () => planEdit(runtime, edit));
}

/** Returns the argument of `undoAppointmentChange`. */
export function deleteAppointment(
  runtime: Runtime,
  appointment: Appointment,
  scope: SeriesScope,
): AppointmentChange {
  const { series, startAt } = appointment;
  return commitChange(runtime, () => {
    const deleted =
      series && scope === 'following' ? listOccurrences(runtime, series.id, startAt) : [appointment];
    return { saved: [], deletedIds: deleted.map(({ id }) => id) };
  });
}

export function undoAppointmentChange(runtime: Runtime, inverse: AppointmentChange): void {
  commitChange(runtime, () => inverse);
}
