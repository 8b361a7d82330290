import { createTestRuntime } from '../../../test/support/createTestRuntime';
import type { Runtime } from '../runtime';
import { saveListingChange, setRemindersStopped } from './listing.service';
import { transplantReminderSource } from './transplantReminderSource';

const WINDOW = { from: new Date('2027-01-12T00:00:00-05:00'), to: new Date('2027-03-12T00:00:00-05:00') };

function listReminders(runtime: Runtime) {
  return transplantReminderSource.listReminders(runtime, WINDOW);
}

function createOnHoldRuntime(followUpOn: string) {
  const runtime = createTestRuntime();
  saveListingChange(runtime, { status: 'onHold', statusChangedAt: '2027-01-05', hold: { followUpOn } });
  return runtime;
}

describe('hold follow-up', () => {
  it('is planned at 09:00 local time on followUpOn', () => {
    expect(listReminders(createOnHoldRuntime('2027-02-01'))).toMatchObject([
      { at: '2027-02-01T14:00:00.000Z', link: '/transplant' },
    ]);
  });

  it('is omitted outside the window', () => {
    expect(listReminders(createOnHoldRuntime('2027-03-12'))).toEqual([]);
  });

  it('is omitted once the hold is lifted', () => {
    const runtime = createOnHoldRuntime('2027-02-01');
    saveListingChange(runtime, { status: 'active', statusChangedAt: '2027-01-12' });
    expect(listReminders(runtime)).toEqual([]);
  });
});

describe.each(['transplanted', 'removed'] as const)('sample and expiry reminders after %s', (status) => {
  function createEndedRuntime() {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    saveListingChange(runtime, { status, statusChangedAt: '2027-01-12' });
    return runtime;
  }

  it('continue by default', () => {
    expect(listReminders(createEndedRuntime())).not.toEqual([]);
  });

  it('end when the patient stops them', () => {
    const runtime = createEndedRuntime();
    setRemindersStopped(runtime, true);
    expect(listReminders(runtime)).toEqual([]);
  });
});
