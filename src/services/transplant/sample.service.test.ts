import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import type { SampleInterval } from '../../domain/transplant/sample';
import { toCalendarDate, toClockTime, toLocalDate } from '../../lib/dates';
import { WriteLockedError } from '../entitlement.service';
import { deleteRecord, saveRecord } from '../records.service';
import { saveListingChange, setRemindersStopped } from './listing.service';
import { getSampleStatus, listSamples, markSampleSent, saveSampleSchedule } from './sample.service';
import { transplantReminderSource } from './transplantReminderSource';

function createScheduledRuntime(dueOn: string, intervalMonths: SampleInterval = 1, today = '2027-01-12') {
  const runtime = createTestRuntime({ now: toLocalDate(today, '12:00').toISOString() });
  saveSampleSchedule(runtime, { intervalMonths, dueOn });
  return runtime;
}

const getDueDate = (runtime: TestRuntime) => getSampleStatus(runtime).next?.dueOn;

function listReminderTimes(runtime: TestRuntime, from: string, to: string) {
  return transplantReminderSource
    .listReminders(runtime, { from: toLocalDate(from), to: toLocalDate(to) })
    .map(({ at }) => `${toCalendarDate(at)} ${toClockTime(at)}`);
}

describe('getSampleStatus', () => {
  it('needs no attention without a schedule', () => {
    expect(getSampleStatus(createTestRuntime())).toMatchObject({ next: undefined, needsAttention: false });
  });

  it.each([
    ['2027-01-20', false],
    ['2027-01-19', true],
    ['2027-01-05', true],
  ])('on January 12 with dueOn %s, needsAttention is %s', (dueOn, expected) => {
    expect(getSampleStatus(createScheduledRuntime(dueOn)).needsAttention).toBe(expected);
  });

  it('needs no attention after the reminders are stopped', () => {
    const runtime = createScheduledRuntime('2027-01-12');
    saveListingChange(runtime, { status: 'transplanted', statusChangedAt: '2027-01-12' });
    setRemindersStopped(runtime, true);
    expect(getSampleStatus(runtime).needsAttention).toBe(false);
  });

  it('keeps the chosen due date when an earlier sample is added', () => {
    const runtime = createScheduledRuntime('2027-01-15');
    saveRecord(runtime, 'antibodySample', { sentOn: '2026-09-01' });
    expect(getDueDate(runtime)).toBe('2027-01-15');
  });

  it('counts from a sample that was sent after a due date in the past', () => {
    const runtime = createScheduledRuntime('2027-01-05');
    saveRecord(runtime, 'antibodySample', { sentOn: '2027-01-08' });
    expect(getDueDate(runtime)).toBe('2027-02-08');
  });

  it('keeps a due date chosen after a sample was sent on the same day', () => {
    const runtime = createTestRuntime();
    markSampleSent(runtime);
    saveSampleSchedule(runtime, { intervalMonths: 1, dueOn: '2027-02-01' });
    expect(getDueDate(runtime)).toBe('2027-02-01');
  });

  it('restores the due date when the sample is deleted', () => {
    const runtime = createScheduledRuntime('2027-01-15');
    deleteRecord(runtime, 'antibodySample', markSampleSent(runtime).id);
    expect(getDueDate(runtime)).toBe('2027-01-15');
  });
});

describe('markSampleSent', () => {
  it.each([
    ['2027-01-12', 1, '2027-02-12'],
    ['2027-01-12', 3, '2027-04-12'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-11-30', 3, '2028-02-29'],
  ] as const)(
    'on %s with intervalMonths %d moves the due date to %s',
    (today, intervalMonths, expectedDueOn) => {
      const runtime = createScheduledRuntime(today, intervalMonths, today);
      markSampleSent(runtime);
      expect(getDueDate(restartRuntime(runtime))).toBe(expectedDueOn);
    },
  );

  it('records one sample when it is repeated on the same day', () => {
    const runtime = createTestRuntime();
    markSampleSent(runtime);
    markSampleSent(runtime);
    expect(listSamples(runtime, 10)).toMatchObject([{ sentOn: '2027-01-12' }]);
  });

  it('throws WriteLockedError while lapsed', () => {
    expect(() => markSampleSent(createTestRuntime({ entitlement: 'lapsed' }))).toThrow(WriteLockedError);
  });
});

describe('sample reminder', () => {
  it('repeats at 09:00 local time through month ends and daylight saving', () => {
    expect(listReminderTimes(createScheduledRuntime('2027-01-31'), '2027-01-12', '2027-04-01')).toEqual([
      '2027-01-31 09:00',
      '2027-02-28 09:00',
      '2027-03-31 09:00',
    ]);
  });

  it('drops the reminder for a sample that is sent early', () => {
    const runtime = createScheduledRuntime('2027-01-15');
    markSampleSent(runtime);
    expect(listReminderTimes(runtime, '2027-01-12', '2027-03-01')).toEqual(['2027-02-12 09:00']);
  });

  it('excludes reminders outside the window', () => {
    expect(listReminderTimes(createScheduledRuntime('2027-01-15'), '2027-01-16', '2027-02-15')).toEqual([]);
  });
});
