import { setEntitlement } from '../../../dev/scenarios/entitlement';
import { restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { addTestMedication, setUpMedication, TEST_DATE } from '../../../test/support/medications';
import { EVERY_WEEKDAY } from '../../domain/medications/medication';
import { addCalendarDays, toClockTime, toLocalDate } from '../../lib/dates';
import { saveAppointment } from '../appointments/editAppointments.service';
import { getRequestedLink } from '../link.service';
import { deleteRecord } from '../records.service';
import { saveDialysisSchedule } from '../reminders/dialysisSchedule.service';
import { registerNotificationHandler } from '../reminders/notificationEvents.service';
import { setDetailsShown } from '../reminders/reminderDetails.service';
import { listAllReminders } from '../reminders/reminderPlan.service';
import { reconcileReminders } from '../reminders/reminderReconciler';
import { setMedicationState, updateMedication } from './editMedication.service';
import { medicationReminderSource } from './medicationReminderSource';

const TOMORROW = '2027-01-13';
const THREE_TIMES = ['08:00', '13:00', '20:00'];

/** Plans the reminders and moves the clock to the first one. No React tree is mounted. */
async function deliverFirstReminder(runtime: TestRuntime) {
  const { ports } = runtime;
  registerNotificationHandler(ports);
  await reconcileReminders(runtime);
  const notification = ports.notifications.pending[0]!;
  ports.clock.setNow(notification.at);
  return notification;
}

async function pressAction(runtime: TestRuntime, label: string) {
  const { notifications } = runtime.ports;
  const { id, actions } = notifications.shown[0]!;
  await notifications.press(id, actions.find((action) => action.label === label)!.id);
}

function addWeeklyAppointments(runtime: TestRuntime) {
  for (let dayOffset = 1; dayOffset <= 28; dayOffset++) {
    if (![1, 3, 6].includes(dayOffset % 7)) continue;
    const startAt = toLocalDate(addCalendarDays(TEST_DATE, dayOffset), '10:30').toISOString();
    saveAppointment(runtime, {
      id: `visit-${dayOffset}`,
      fields: { type: 'treatment', title: 'Clinic', startAt, endAt: startAt, mirror: false, remindMin: 60 },
    });
  }
}

describe('a dose notification', () => {
  it('names no medicine while details are hidden', async () => {
    const { runtime } = setUpMedication();
    const { title, body } = await deliverFirstReminder(runtime);
    expect(title + body).not.toContain('Amlodipine');
  });

  it('is shared by doses at the same time', async () => {
    const { runtime } = setUpMedication();
    addTestMedication(runtime, { name: 'Sevelamer', dose: 800 });
    setDetailsShown(runtime, true);
    await deliverFirstReminder(runtime);
    expect(runtime.ports.notifications.shown).toMatchObject([
      { title: '2 medications', body: expect.stringContaining('Amlodipine 5 mg, Sevelamer 800 mg') },
    ]);
  });

  it('is removed when the dose is taken in the app', async () => {
    const { runtime, logDose } = setUpMedication();
    await deliverFirstReminder(runtime);
    logDose();
    await reconcileReminders(runtime);
    expect(runtime.ports.notifications.shown).toEqual([]);
  });

  it('moves with the dose time', async () => {
    const { runtime, medId } = setUpMedication();
    await reconcileReminders(runtime);
    updateMedication(runtime, medId, { times: ['20:00'] });
    await reconcileReminders(runtime);
    const times = runtime.ports.notifications.pending.map(({ at }) => toClockTime(at));
    expect(new Set(times)).toEqual(new Set(['20:00']));
  });

  it('leaves no trigger after a pause, not even a snooze', async () => {
    const { runtime, medId } = setUpMedication();
    await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Snooze 10 min');
    setMedicationState(runtime, medId, 'paused');
    await reconcileReminders(runtime);
    expect(runtime.ports.notifications.pending).toEqual([]);
  });
});

describe('actions with no React tree', () => {
  it.each([
    ['Taken', 'taken'],
    ['Skip', 'skipped'],
  ])('%s logs the dose as %s', async (label, status) => {
    const { runtime, listDay } = setUpMedication();
    await deliverFirstReminder(runtime);
    await pressAction(runtime, label);
    expect(listDay()).toMatchObject([{ status }]);
  });

  it('Taken logs the dose in a newly started process', async () => {
    const { runtime } = setUpMedication();
    await deliverFirstReminder(runtime);
    registerNotificationHandler({ ...runtime.ports });
    await pressAction(runtime, 'Taken');
    expect(restartRuntime(runtime).records.list('doseEvent')).toMatchObject([{ status: 'taken' }]);
  });

  it.each([
    ['taken', 9],
    ['skipped', 10],
  ] as const)(
    'Taken on a leftover notification for a %s dose changes no stock',
    async (status, pillsLeft) => {
      const { runtime, logDose, readStock } = setUpMedication({ onHand: 10 });
      await deliverFirstReminder(runtime);
      logDose('08:00', TEST_DATE, status);
      await pressAction(runtime, 'Taken');
      expect(readStock()?.pillsLeft).toBe(pillsLeft);
    },
  );

  it('Taken for a deleted medication writes nothing', async () => {
    const { runtime, medId } = setUpMedication();
    await deliverFirstReminder(runtime);
    deleteRecord(runtime, 'medication', medId);
    await pressAction(runtime, 'Taken');
    expect(runtime.records.list('doseEvent')).toEqual([]);
  });

  it('Taken for several hidden medicines opens their list instead of logging them', async () => {
    const { runtime } = setUpMedication();
    addTestMedication(runtime, { name: 'Sevelamer' });
    await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Taken');
    expect([getRequestedLink(runtime), runtime.records.list('doseEvent')]).toEqual([
      `/meds/day/${TEST_DATE}`,
      [],
    ]);
  });

  it('Taken while lapsed opens the Paywall and reports that nothing was saved', async () => {
    const { runtime } = setUpMedication();
    setEntitlement(runtime.ports, 'lapsed');
    await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Taken');
    expect(getRequestedLink(runtime)).toBe('/subscription');
    expect(runtime.ports.notifications.shown).toMatchObject([{ title: 'That was not saved' }]);
  });
});

describe('snooze', () => {
  it('survives a restart that clears the triggers', async () => {
    const { runtime } = setUpMedication();
    const { notifications } = runtime.ports;
    await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Snooze 10 min');
    await notifications.cancelPending(notifications.pending[0]!.id);
    await reconcileReminders(restartRuntime(runtime));
    expect(notifications.pending[0]?.at).toBe('2027-01-12T13:10:00.000Z');
  });

  it('keeps its time when the action is repeated', async () => {
    const { runtime, setTime } = setUpMedication();
    const { data } = await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Snooze 10 min');
    setTime('08:01');
    medicationReminderSource.actionHandlers?.snoozeDoses?.(runtime, data);
    await reconcileReminders(runtime);
    expect(runtime.ports.notifications.pending[0]?.at).toBe('2027-01-12T13:10:00.000Z');
  });

  it('rings only for the dose that is still pending, with its original time', async () => {
    const { runtime, setTime, logDose } = setUpMedication();
    addTestMedication(runtime, { name: 'Sevelamer', dose: 800 });
    setDetailsShown(runtime, true);
    await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Snooze 10 min');
    setTime('08:04');
    logDose();
    await reconcileReminders(runtime);
    setTime('08:10');
    expect(runtime.ports.notifications.shown).toMatchObject([
      { title: 'Sevelamer 800 mg', body: expect.stringMatching(/^8:00\sAM/) },
    ]);
  });

  it('past midnight logs the previous day’s dose', async () => {
    const { runtime, setTime, listDay } = setUpMedication({ times: ['23:55'] });
    await deliverFirstReminder(runtime);
    await pressAction(runtime, 'Snooze 10 min');
    setTime('00:05', TOMORROW);
    await pressAction(runtime, 'Taken');
    expect([...listDay(), ...listDay(TOMORROW)]).toMatchObject([
      { status: 'taken', actedAt: '2027-01-13T05:05:00.000Z' },
      { status: 'pending' },
    ]);
    expect(runtime.ports.notifications.pending[0]?.at).toBe('2027-01-14T04:55:00.000Z');
  });
});

describe('the refill alert', () => {
  it('appears once for each drop to the threshold, with the stock after the dose', async () => {
    const times = ['08:00', '09:00', '10:00', '11:00'];
    const { runtime, medId, logDose } = setUpMedication({ onHand: 6, refillAt: 5, times });
    setDetailsShown(runtime, true);
    const show = jest.spyOn(runtime.ports.notifications, 'show');
    const steps = [
      () => logDose('08:00'),
      () => logDose('09:00'),
      () => updateMedication(runtime, medId, { onHand: 7 }),
      () => logDose('10:00'),
      () => logDose('11:00'),
    ];
    const alertCounts = [];
    for (const runStep of steps) {
      runStep();
      await reconcileReminders(runtime);
      alertCounts.push(show.mock.calls.length);
    }
    expect(alertCounts).toEqual([1, 1, 1, 1, 2]);
    expect(show.mock.calls.map(([{ body }]) => body)).toEqual(Array(2).fill('5 left, about 1 day'));
  });
});

describe('the notification cap', () => {
  it('announces every dose time and appointment for 14 unopened days with 10 medications', async () => {
    const { runtime, setTime } = setUpMedication({ times: THREE_TIMES });
    for (let index = 1; index < 10; index++) addTestMedication(runtime, { times: THREE_TIMES });
    addWeeklyAppointments(runtime);
    await reconcileReminders(restartRuntime(runtime));
    setTime('23:00', addCalendarDays(TEST_DATE, 13));
    const kinds = runtime.ports.notifications.shown.map(({ id }) => id.split(':')[0]);
    expect(kinds.sort()).toEqual([...Array(6).fill('appointment'), ...Array(42).fill('dose')]);
  });

  describe.each([60, 50])(
    'of %d, with 12 medications, 4 exchanges a day and 3 appointments a week',
    (cap) => {
      async function planHeavyLoad() {
        const { runtime } = setUpMedication();
        runtime.ports.notifications.maxPendingCount = cap;
        for (let hour = 9; hour < 20; hour++) {
          addTestMedication(runtime, { times: [`${String(hour).padStart(2, '0')}:15`, '21:00'] });
        }
        saveDialysisSchedule(runtime, {
          weekdays: EVERY_WEEKDAY,
          times: ['07:30', '12:00', '17:00', '22:00'],
        });
        addWeeklyAppointments(runtime);
        await reconcileReminders(runtime);
        return { runtime, pending: runtime.ports.notifications.pending };
      }

      it('is not exceeded', async () => {
        expect((await planHeavyLoad()).pending).toHaveLength(cap);
      });

      it('drops nothing that is due before the last notification', async () => {
        const { runtime, pending } = await planHeavyLoad();
        const window = {
          from: runtime.ports.clock.getNow(),
          to: new Date(Date.parse(pending.at(-1)!.at) + 1),
        };
        const due = listAllReminders(runtime, window);
        expect(new Set(due.map(({ kind }) => kind))).toEqual(new Set(['dose', 'dialysis', 'appointment']));
        expect(pending.map(({ id }) => id).sort()).toEqual(due.map(({ id }) => id).sort());
      });

      it('ends by asking the patient to open the app', async () => {
        expect((await planHeavyLoad()).pending.at(-1)?.body).toMatch(/^Open Renday/);
      });
    },
  );
});
