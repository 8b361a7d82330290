import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { setTimeZone } from '../../../test/support/timeZone';
import { getReconcileFailure } from '../reconcile/runReconciler';
import { saveRecord } from '../records.service';
import { saveDialysisSchedule, setDialysisRemindersEnabled } from './dialysisSchedule.service';
import { setDetailsShown } from './reminderDetails.service';
import { reconcileReminders } from './reminderReconciler';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const FIRST_TIME = '2027-01-12T23:00:00.000Z';
const AFTER_FIRST_TIME = '2027-01-12T23:05:00.000Z';

/** Reminds at 18:00 every day, and has reconciled once. */
async function setUp() {
  const runtime = createTestRuntime();
  saveDialysisSchedule(runtime, { weekdays: EVERY_DAY, times: ['18:00'] });
  await reconcileReminders(runtime);
  const { notifications, clock } = runtime.ports;
  return { runtime, notifications, clock, scheduleSpy: jest.spyOn(notifications, 'schedule') };
}

describe('reminderReconciler', () => {
  it('fills maxPendingCount', async () => {
    const { notifications } = await setUp();
    expect(notifications.pending).toHaveLength(60);
  });

  it('asks to open the app in the last notification only', async () => {
    const { notifications } = await setUp();
    expect(notifications.pending.findIndex(({ body }) => body.includes('Open Renday'))).toBe(59);
  });

  it('moves that request to the new last notification after a refill', async () => {
    const { runtime, notifications, clock } = await setUp();
    clock.setNow(AFTER_FIRST_TIME);
    await reconcileReminders(runtime);
    expect(notifications.pending.findIndex(({ body }) => body.includes('Open Renday'))).toBe(59);
  });

  it('schedules nothing again when nothing changed', async () => {
    const { runtime, scheduleSpy } = await setUp();
    await reconcileReminders(runtime);
    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('re-creates every trigger on a cold start', async () => {
    const { runtime, scheduleSpy } = await setUp();
    await reconcileReminders(restartRuntime(runtime));
    expect(scheduleSpy).toHaveBeenCalledTimes(60);
  });

  it('re-creates a trigger that the system lost', async () => {
    const { runtime, notifications } = await setUp();
    await notifications.cancelPending(notifications.pending[0]!.id);
    await reconcileReminders(runtime);
    expect(notifications.pending[0]?.at).toBe(FIRST_TIME);
  });

  it('leaves no trigger at the old time after a time change', async () => {
    const { runtime, notifications } = await setUp();
    saveDialysisSchedule(runtime, { weekdays: EVERY_DAY, times: ['20:00'] });
    await reconcileReminders(runtime);
    expect(new Set(notifications.pending.map(({ at }) => new Date(at).getHours()))).toEqual(new Set([20]));
  });

  it('leaves no trigger once the reminders are off', async () => {
    const { runtime, notifications } = await setUp();
    setDialysisRemindersEnabled(runtime, false);
    await reconcileReminders(runtime);
    expect(notifications.pending).toEqual([]);
  });

  it('moves the triggers to the local time of a new time zone', async () => {
    const { runtime, notifications } = await setUp();
    setTimeZone('America/Los_Angeles');
    await reconcileReminders(runtime);
    expect(notifications.pending[0]?.at).toBe('2027-01-13T02:00:00.000Z');
  });

  it('uses the private text by default', async () => {
    const { notifications } = await setUp();
    expect(notifications.pending[0]?.title).toBe('Renday reminder');
  });

  it('uses the detailed text once details are on', async () => {
    const { runtime, notifications } = await setUp();
    setDetailsShown(runtime, true);
    await reconcileReminders(runtime);
    expect(notifications.pending[0]?.title).toBe('Time for an exchange');
  });

  it('schedules inexact triggers without the exact alarm grant', async () => {
    const { runtime, notifications, scheduleSpy } = await setUp();
    notifications.hasExactAlarms = false;
    await reconcileReminders(runtime);
    expect(scheduleSpy.mock.calls.map(([, isExact]) => isExact)).toEqual(Array(60).fill(false));
  });

  it('leaves no trigger while permission is denied', async () => {
    const { runtime, notifications } = await setUp();
    notifications.permission = 'denied';
    await reconcileReminders(runtime);
    expect(notifications.pending).toEqual([]);
  });

  it('keeps, within the limit, a due trigger that the system has not delivered yet', async () => {
    const { runtime, notifications, clock } = await setUp();
    notifications.isDeliveryDelayed = true;
    clock.setNow(AFTER_FIRST_TIME);
    await reconcileReminders(runtime);
    expect([notifications.pending[0]?.at, notifications.pending.length]).toEqual([FIRST_TIME, 60]);
  });

  it('keeps a delivered notification that is unanswered', async () => {
    const { runtime, notifications, clock } = await setUp();
    clock.setNow(AFTER_FIRST_TIME);
    await reconcileReminders(runtime);
    expect(notifications.shown).toHaveLength(1);
  });

  it('removes a delivered notification once its session is logged', async () => {
    const { runtime, notifications, clock } = await setUp();
    clock.setNow(AFTER_FIRST_TIME);
    saveRecord(runtime, 'dialysisSession', { kind: 'pdManual', startAt: AFTER_FIRST_TIME });
    await reconcileReminders(runtime);
    expect(notifications.shown).toEqual([]);
  });

  it('reports a scheduling failure', async () => {
    const { runtime, notifications } = await setUp();
    notifications.isFailing = true;
    setDetailsShown(runtime, true);
    await reconcileReminders(runtime);
    expect(getReconcileFailure(runtime, 'reminders')).toBeDefined();
  });
});
