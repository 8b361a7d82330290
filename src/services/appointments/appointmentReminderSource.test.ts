import { saveVisit } from '../../../test/support/appointments';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import type { Runtime } from '../runtime';
import { appointmentReminderSource } from './appointmentReminderSource';

function listReminders(runtime: Runtime, from = '2027-01-01T00:00', to = '2027-02-01T00:00') {
  return appointmentReminderSource.listReminders(runtime, { from: new Date(from), to: new Date(to) });
}

function createRuntimeWithVisit(remindMin: number | undefined) {
  const runtime = createTestRuntime();
  saveVisit(runtime, '2027-01-14T10:30', { remindMin, location: 'Harbor Clinic\nSuite 200' });
  return runtime;
}

describe('appointmentReminderSource', () => {
  it('reminds remindMin before the start and links to the detail page', () => {
    expect(listReminders(createRuntimeWithVisit(120))).toMatchObject([
      { at: '2027-01-14T13:30:00.000Z', link: '/appointments/detail/visit' },
    ]);
  });

  it('reminds at the start when remindMin is 0', () => {
    expect(listReminders(createRuntimeWithVisit(0))).toMatchObject([{ at: '2027-01-14T15:30:00.000Z' }]);
  });

  it('lists nothing when remindMin is absent', () => {
    expect(listReminders(createRuntimeWithVisit(undefined))).toEqual([]);
  });

  it('lists a reminder in the window of its own time, not that of the appointment', () => {
    const runtime = createRuntimeWithVisit(24 * 60);
    expect(listReminders(runtime, '2027-01-13T00:00', '2027-01-14T00:00')).toHaveLength(1);
    expect(listReminders(runtime, '2027-01-14T00:00', '2027-01-15T00:00')).toEqual([]);
  });

  it('leaves the title and location out of privateBody', () => {
    const [reminder] = listReminders(createRuntimeWithVisit(24 * 60));
    expect(reminder?.privateBody).toMatch(/^Appointment: Tomorrow, 10:30\sAM$/);
  });

  it('stops listing a reminder once its appointment has ended', () => {
    const runtime = createRuntimeWithVisit(120);
    runtime.ports.clock.setNow('2027-01-14T11:30');
    expect(listReminders(runtime)).toEqual([]);
  });
});
