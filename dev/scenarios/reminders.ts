import { DIALYSIS_SCHEDULE_ID, getSuggestedSchedule } from '../../src/domain/reminders/dialysisSchedule';
import { setDetailsShown } from '../../src/services/reminders/reminderDetails.service';
import type { Scenario } from './scenario';

export function seedReminders({ runtime, modality }: Scenario): void {
  const schedule = getSuggestedSchedule(modality);
  const times = modality === 'pdManual' ? ['07:00', '12:00', '17:30', '21:30'] : schedule.times;
  // A default is dated at the epoch, so a time earlier today counts as due.
  runtime.records.saveDefault('dialysisReminderSchedule', {
    ...schedule,
    id: DIALYSIS_SCHEDULE_ID,
    isEnabled: true,
    times,
  });
  setDetailsShown(runtime, false);
}
