import type { CalendarAccess } from '../../ports/Calendar';
import { defineSessionValue } from '../../storage/SessionState';
import type { Runtime } from '../runtime';

export const calendarAccessValue = defineSessionValue<CalendarAccess>('calendarAccess', 'undetermined');

/** Returns the access as of the last launch, foreground or request. */
export function getCalendarAccess(runtime: Runtime): CalendarAccess {
  return runtime.sessionState.get(calendarAccessValue);
}

export async function refreshCalendarAccess(runtime: Runtime): Promise<CalendarAccess> {
  runtime.sessionState.set(calendarAccessValue, await runtime.ports.calendar.getAccess());
  return getCalendarAccess(runtime);
}

/** Shows the system prompt or, after a denial, the system settings. */
export async function requestCalendarAccess(runtime: Runtime): Promise<void> {
  const { calendar } = runtime.ports;
  if (getCalendarAccess(runtime) === 'denied') await calendar.openSettings();
  else runtime.sessionState.set(calendarAccessValue, await calendar.requestAccess());
}
