import { getAppointmentLink } from '../../domain/appointments/appointment';
import { MISSED_AFTER_MS } from '../../domain/medications/dose';
import type { WidgetTimeline } from '../../domain/widgets/widget';
import { formatMedicationName } from '../../i18n/formatMedications';
import { addCalendarDays, type DateRange } from '../../lib/dates';
import { defineSessionValue } from '../../storage/SessionState';
import { buildWidgetTimeline, type WidgetFacts } from '../../widgets/buildWidgetTimeline';
import { listUpcomingAppointments } from '../appointments/appointments.service';
import { getNow, getToday } from '../clock.service';
import { isLapsed } from '../entitlement.service';
import { getFluidToday } from '../fluid.service';
import { listDoses } from '../medications/dose.service';
import { getMeasures, isSetupComplete } from '../profile.service';
import { areDetailsShown } from '../reminders/reminderDetails.service';
import type { Runtime } from '../runtime';

const TIMELINE_DAY_COUNT = 4;
/** More than the timeline's days can hold, so the last entry still has a next appointment. */
const APPOINTMENT_LIMIT = 20;

export const hasTapFailedValue = defineSessionValue('hasWidgetTapFailed', false);

/** Starts a day early, because a dose from before midnight can still be pending. */
function listPendingDoses(runtime: Runtime, { start, end }: DateRange): WidgetFacts['doses'] {
  return listDoses(runtime, { start: addCalendarDays(start, -1), end })
    .filter(({ status }) => status === 'pending')
    .map((dose) => ({
      name: formatMedicationName(dose.medication, dose),
      scheduledAt: dose.scheduledAt,
      missedAt: new Date(Date.parse(dose.scheduledAt) + MISSED_AFTER_MS).toISOString(),
    }));
}

function getFluidLogging(runtime: Runtime): WidgetFacts['fluidLogging'] {
  if (isLapsed(runtime)) return 'paused';
  return runtime.sessionState.get(hasTapFailedValue) ? 'failed' : 'available';
}

export function getWidgetTimeline(runtime: Runtime): WidgetTimeline {
  const today = getToday(runtime);
  const range = { start: today, end: addCalendarDays(today, TIMELINE_DAY_COUNT - 1) };
  return buildWidgetTimeline({
    now: getNow(runtime).toISOString(),
    range,
    isSetUp: isSetupComplete(runtime),
    showsDetails: areDetailsShown(runtime),
    fluidToday: getFluidToday(runtime),
    fluidLogging: getFluidLogging(runtime),
    drinkMeasure: getMeasures(runtime).drink,
    // One day more, so that the last evening shows the next morning's dose.
    doses: listPendingDoses(runtime, { ...range, end: addCalendarDays(range.end, 1) }),
    appointments: listUpcomingAppointments(runtime, APPOINTMENT_LIMIT).map(
      ({ id, title, startAt, endAt }) => ({
        title,
        startAt,
        endAt,
        link: getAppointmentLink(id),
      }),
    ),
  });
}
