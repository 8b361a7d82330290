import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import type { TransplantEvent } from '../../domain/transplant/event';
import { deleteRecord, saveRecord } from '../records.service';
import {
  listPendingTransfusions,
  listRecentEvents,
  listReportedEvents,
  listUnreportedEvents,
  markEventReported,
} from './event.service';
import { saveListingChange } from './listing.service';
import { transplantReminderSource } from './transplantReminderSource';

function addEvent(runtime: TestRuntime, fields: Partial<TransplantEvent>) {
  return saveRecord(runtime, 'transplantEvent', { kind: 'travel', date: '2027-01-10', ...fields });
}

function addTransfusion(runtime: TestRuntime, date = '2027-01-10') {
  return addEvent(runtime, { kind: 'transfusion', date, hasSampleReminder: true });
}

function listReminderTimes(runtime: TestRuntime, from = '2027-01-12T00:00', to = '2029-01-01T00:00') {
  return transplantReminderSource
    .listReminders(runtime, { from: new Date(from), to: new Date(to) })
    .map(({ at }) => at);
}

describe('markEventReported', () => {
  it('moves the event to the reported list, dated today', () => {
    const runtime = createTestRuntime();
    markEventReported(runtime, addEvent(runtime, {}));
    expect(listUnreportedEvents(runtime)).toEqual([]);
    expect(listReportedEvents(runtime, 10)).toMatchObject([{ reportedOn: '2027-01-12' }]);
  });
});

describe('listUnreportedEvents', () => {
  it('includes an event of any age', () => {
    const runtime = createTestRuntime();
    addEvent(runtime, { date: '2022-05-01' });
    expect(listUnreportedEvents(runtime)).toHaveLength(1);
  });
});

describe('listRecentEvents', () => {
  it('returns the 90 days through today, newest first', () => {
    const runtime = createTestRuntime();
    ['2026-10-13', '2026-10-14', '2027-01-13'].forEach((date) => addEvent(runtime, { date }));
    addEvent(runtime, { date: '2027-01-12', reportedOn: '2027-01-12' });
    expect(listRecentEvents(runtime).map(({ date }) => date)).toEqual(['2027-01-12', '2026-10-14']);
  });
});

describe('transfusion sample reminder', () => {
  it.each([
    ['2027-01-10', '2027-01-24T14:00:00.000Z'],
    ['2027-03-01', '2027-03-15T13:00:00.000Z'],
    ['2028-02-15', '2028-02-29T14:00:00.000Z'],
  ])('plans 09:00 local time, 14 days after a transfusion on %s', (date, expectedTime) => {
    const runtime = createTestRuntime();
    addTransfusion(runtime, date);
    expect(listReminderTimes(runtime)).toEqual([expectedTime]);
  });

  it('includes a reminder at window.from', () => {
    const runtime = createTestRuntime();
    addTransfusion(runtime);
    expect(listReminderTimes(runtime, '2027-01-24T09:00')).toHaveLength(1);
  });

  it('excludes a reminder at window.to', () => {
    const runtime = createTestRuntime();
    addTransfusion(runtime);
    expect(listReminderTimes(runtime, '2027-01-12T00:00', '2027-01-24T09:00')).toEqual([]);
  });

  it('plans nothing when hasSampleReminder is false', () => {
    const runtime = createTestRuntime();
    addEvent(runtime, { kind: 'transfusion', hasSampleReminder: false });
    expect(listReminderTimes(runtime)).toEqual([]);
  });

  it('keeps the reminder after the transfusion is reported', () => {
    const runtime = createTestRuntime();
    markEventReported(runtime, addTransfusion(runtime));
    expect(listReminderTimes(runtime)).toHaveLength(1);
  });

  it('plans nothing once a sample is sent on the due date', () => {
    const runtime = createTestRuntime();
    addTransfusion(runtime, '2026-12-29');
    saveRecord(runtime, 'antibodySample', { sentOn: '2027-01-12' });
    expect(listReminderTimes(runtime)).toEqual([]);
  });

  it('keeps the reminder when a sample was sent before the due date', () => {
    const runtime = createTestRuntime();
    addTransfusion(runtime, '2026-12-29');
    saveRecord(runtime, 'antibodySample', { sentOn: '2027-01-11' });
    expect(listReminderTimes(runtime)).toHaveLength(1);
  });

  it('plans nothing for a deleted transfusion', () => {
    const runtime = createTestRuntime();
    deleteRecord(runtime, 'transplantEvent', addTransfusion(runtime).id);
    expect(listReminderTimes(runtime)).toEqual([]);
  });
});

describe('listPendingTransfusions', () => {
  it('is empty after the patient stops the sample reminders', () => {
    const runtime = createTestRuntime();
    addTransfusion(runtime);
    saveListingChange(runtime, {
      status: 'transplanted',
      statusChangedAt: '2027-01-11',
      areRemindersStopped: true,
    });
    expect(listPendingTransfusions(runtime)).toEqual([]);
  });

  it('includes a transfusion whose sample is overdue', () => {
    const runtime = createTestRuntime();
    addTransfusion(runtime, '2026-12-01');
    expect(listPendingTransfusions(runtime)).toHaveLength(1);
  });
});
