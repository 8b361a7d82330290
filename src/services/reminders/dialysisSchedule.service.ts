import type { Draft } from '../../domain/record';
import {
  DIALYSIS_SCHEDULE_ID,
  type DialysisSchedule,
  type WeeklyTimes,
} from '../../domain/reminders/dialysisSchedule';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';

export function findDialysisSchedule(runtime: Runtime): DialysisSchedule | undefined {
  return runtime.records.get('dialysisReminderSchedule', DIALYSIS_SCHEDULE_ID);
}

/** Saving days and times also turns the reminders on. */
export function saveDialysisSchedule(runtime: Runtime, weeklyTimes: WeeklyTimes): void {
  const draft: Draft<DialysisSchedule> = { ...weeklyTimes, id: DIALYSIS_SCHEDULE_ID, isEnabled: true };
  saveRecord(runtime, 'dialysisReminderSchedule', draft);
}

/** Skips the write check, like every settings switch, so that a lapsed patient can silence the reminders. */
export function setDialysisRemindersEnabled(runtime: Runtime, isEnabled: boolean): void {
  const schedule = findDialysisSchedule(runtime);
  if (schedule) runtime.records.save('dialysisReminderSchedule', { ...schedule, isEnabled });
}
