import { setEntitlement } from '../../../dev/scenarios/entitlement';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import type { SessionDraft } from '../../domain/dialysis/session';
import { WriteLockedError } from '../entitlement.service';
import { addFluidEntry } from '../fluid.service';
import { deleteRecord, saveRecord } from '../records.service';
import { findDueDialysisReminder } from './dialysisReminderSource';
import { saveDialysisSchedule, setDialysisRemindersEnabled } from './dialysisSchedule.service';
import { getReminderPlan } from './reminderPlan.service';

const toInstant = (localTime: string) => new Date(`2027-01-${localTime}`).toISOString();
const getNextTime = (runtime: TestRuntime) => getReminderPlan(runtime, 1).reminders[0]?.at;

/** The schedule is saved on January 12 at 17:20, and the clock is then set to `localTime`. */
function createRuntime(localTime: string) {
  const runtime = createTestRuntime();
  saveDialysisSchedule(runtime, { weekdays: [0, 1, 2, 3, 4, 5, 6], times: ['07:00', '18:00'] });
  runtime.ports.clock.setNow(toInstant(localTime));
  return runtime;
}

function saveSession(runtime: TestRuntime, localTime: string, fields: Partial<SessionDraft> = {}) {
  return saveRecord(runtime, 'dialysisSession', {
    kind: 'pdManual',
    startAt: toInstant(localTime),
    ...fields,
  });
}

describe('dialysisReminderSource', () => {
  it('cancels a reminder when a session is logged shortly before it', () => {
    const runtime = createRuntime('12T17:30');
    saveSession(runtime, '12T17:30');
    expect(getNextTime(runtime)).toBe(toInstant('13T07:00'));
  });

  it('restores the reminder when that session is deleted', () => {
    const runtime = createRuntime('12T17:30');
    deleteRecord(runtime, 'dialysisSession', saveSession(runtime, '12T17:30').id);
    expect(getNextTime(runtime)).toBe(toInstant('12T18:00'));
  });

  it('keeps a reminder when an earlier session is entered shortly before it', () => {
    const runtime = createRuntime('12T17:30');
    saveSession(runtime, '12T12:00');
    expect(getNextTime(runtime)).toBe(toInstant('12T18:00'));
  });

  it('cancels a morning reminder when the cycler night that just ended is logged', () => {
    const runtime = createRuntime('13T06:45');
    saveSession(runtime, '12T22:00', { kind: 'pdCycler', durationMin: 510 });
    expect(getNextTime(runtime)).toBe(toInstant('13T18:00'));
  });

  it('ignores the part of a duration that is later than the save', () => {
    const runtime = createRuntime('13T14:00');
    saveSession(runtime, '13T14:00', { kind: 'homeHd', durationMin: 240 });
    expect(getNextTime(runtime)).toBe(toInstant('13T18:00'));
  });

  it('cancels a reminder that falls during an unfinished session', () => {
    const runtime = createRuntime('13T16:00');
    saveSession(runtime, '13T16:00', { kind: 'clinicHd', isUnfinished: true });
    expect(getNextTime(runtime)).toBe(toInstant('14T07:00'));
  });

  it('ignores a session that is dated in the future', () => {
    const runtime = createRuntime('20T17:30');
    saveSession(runtime, '20T17:30');
    runtime.ports.clock.setNow(toInstant('12T17:30'));
    expect(getNextTime(runtime)).toBe(toInstant('12T18:00'));
  });

  it('keeps reminding while lapsed', () => {
    const runtime = createRuntime('12T17:30');
    setEntitlement(runtime.ports, 'lapsed');
    expect(getNextTime(runtime)).toBe(toInstant('12T18:00'));
  });

  it('can be turned off while lapsed', () => {
    const runtime = createRuntime('12T17:30');
    setEntitlement(runtime.ports, 'lapsed');
    setDialysisRemindersEnabled(runtime, false);
    expect(getNextTime(runtime)).toBeUndefined();
  });

  it('refuses new times while lapsed', () => {
    const runtime = createTestRuntime({ entitlement: 'lapsed' });
    expect(() => saveDialysisSchedule(runtime, { weekdays: [1], times: ['08:00'] })).toThrow(
      WriteLockedError,
    );
  });
});

describe('findDueDialysisReminder', () => {
  it('returns a reminder from its exact time', () => {
    expect(findDueDialysisReminder(createRuntime('12T18:00'))?.at).toBe(toInstant('12T18:00'));
  });

  it('returns the latest of two unanswered reminders', () => {
    expect(findDueDialysisReminder(createRuntime('13T18:30'))?.at).toBe(toInstant('13T18:00'));
  });

  it('ignores a time that passed before the schedule was saved', () => {
    expect(findDueDialysisReminder(createRuntime('12T17:30'))).toBeUndefined();
  });

  it('ignores a reminder that is more than 12 hours old', () => {
    expect(findDueDialysisReminder(createRuntime('13T06:01'))).toBeUndefined();
  });

  it('ignores a reminder once a later session is logged', () => {
    const runtime = createRuntime('12T20:00');
    saveSession(runtime, '12T20:00');
    expect(findDueDialysisReminder(runtime)).toBeUndefined();
  });

  it('is not invalidated by a drink', () => {
    const runtime = createRuntime('12T18:00');
    const result = runtime.changes.trackReads(() => findDueDialysisReminder(runtime));
    addFluidEntry(runtime, 100);
    expect(result.isStale()).toBe(false);
  });
});
