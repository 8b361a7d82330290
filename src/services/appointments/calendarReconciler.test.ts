import { saveVisit } from '../../../test/support/appointments';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import {
  forgetMirroredEvents,
  hasMirrorFailed,
  reconcileCalendar,
  removeMirroredEvents,
} from './calendarReconciler';
import { deleteAppointment, undoAppointmentChange } from './editAppointments.service';

const MIRRORED = { mirror: true };

const listEvents = ({ ports }: TestRuntime) => [...ports.calendar.events.values()];

function createUnreconciledVisit() {
  const runtime = createTestRuntime();
  const { calendar } = runtime.ports;
  calendar.access = 'granted';
  return {
    runtime,
    calendar,
    visit: saveVisit(runtime, undefined, { mirror: true, location: '88 Mill St' }),
  };
}

async function createMirroredVisit() {
  const setup = createUnreconciledVisit();
  await reconcileCalendar(setup.runtime);
  return setup;
}

/** Gives the stored event id to an unrelated event, as a restore onto another phone can. */
function replaceWithUnrelatedEvent(runtime: TestRuntime) {
  const event = { ...listEvents(runtime)[0]!, title: 'Birthday', notes: '' };
  runtime.ports.calendar.events.set('1', event);
  return event;
}

describe('calendarReconciler', () => {
  it('creates one event with the title, times and location', async () => {
    const { runtime, visit } = await createMirroredVisit();
    await reconcileCalendar(restartRuntime(runtime));
    const { title, startAt, endAt, location } = visit;
    expect(listEvents(runtime)).toMatchObject([{ title, startAt, endAt, location }]);
  });

  it('updates the event when the appointment moves', async () => {
    const { runtime } = await createMirroredVisit();
    const { startAt } = saveVisit(runtime, '2027-02-01T09:00', MIRRORED);
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toMatchObject([{ startAt, location: '' }]);
  });

  it('deletes the event when mirror is turned off', async () => {
    const { runtime } = await createMirroredVisit();
    saveVisit(runtime);
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toEqual([]);
  });

  it('recreates the event when a deletion is undone', async () => {
    const { runtime, visit } = await createMirroredVisit();
    const inverse = deleteAppointment(runtime, visit, 'one');
    await reconcileCalendar(runtime);
    undoAppointmentChange(runtime, inverse);
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toHaveLength(1);
  });

  it('deletes the event once access is granted again', async () => {
    const { runtime, calendar, visit } = await createMirroredVisit();
    calendar.access = 'denied';
    deleteAppointment(runtime, visit, 'one');
    await reconcileCalendar(runtime);
    expect(hasMirrorFailed(runtime)).toBe(false);
    calendar.access = 'granted';
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toEqual([]);
  });

  it('reports a failure when the phone has no writable calendar', async () => {
    const { runtime, calendar } = createUnreconciledVisit();
    calendar.hasWritableCalendar = false;
    await reconcileCalendar(runtime);
    expect(hasMirrorFailed(runtime)).toBe(true);
  });

  it('adds no duplicate after storing the event id failed', async () => {
    const { runtime } = createUnreconciledVisit();
    runtime.ports.keyValueStore.remainingWriteCount = 0;
    await reconcileCalendar(runtime);
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    await reconcileCalendar(restartRuntime(runtime));
    expect(listEvents(runtime)).toHaveLength(1);
  });

  it('keeps the event id out of the record', async () => {
    const { runtime, visit } = await createMirroredVisit();
    expect(runtime.records.get('appointment', 'visit')).toEqual(visit);
  });
});

describe('an event that the user removed', () => {
  async function createRemovedEvent() {
    const setup = await createMirroredVisit();
    setup.calendar.events.clear();
    return setup;
  }

  it('stays removed while the appointment is unchanged', async () => {
    const { runtime } = await createRemovedEvent();
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toEqual([]);
  });

  it('is recreated by an edit', async () => {
    const { runtime } = await createRemovedEvent();
    saveVisit(runtime, '2027-02-01T09:00', MIRRORED);
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toHaveLength(1);
  });

  it('causes no failure when the appointment is deleted', async () => {
    const { runtime, visit } = await createRemovedEvent();
    deleteAppointment(runtime, visit, 'one');
    await reconcileCalendar(runtime);
    expect(hasMirrorFailed(runtime)).toBe(false);
  });
});

describe('an unrelated event that has the stored id', () => {
  it('is not updated', async () => {
    const { runtime } = await createMirroredVisit();
    const unrelatedEvent = replaceWithUnrelatedEvent(runtime);
    saveVisit(runtime, undefined, { mirror: true, title: 'Renamed' });
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toMatchObject([unrelatedEvent, { title: 'Renamed' }]);
  });

  it('is not deleted', async () => {
    const { runtime, visit } = await createMirroredVisit();
    const unrelatedEvent = replaceWithUnrelatedEvent(runtime);
    deleteAppointment(runtime, visit, 'one');
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toEqual([unrelatedEvent]);
  });
});

describe('forgetMirroredEvents', () => {
  it('lets the next run reuse the event that is already in the calendar', async () => {
    const { runtime, calendar } = await createMirroredVisit();
    forgetMirroredEvents(runtime);
    await reconcileCalendar(runtime);
    expect([...calendar.events.keys()]).toEqual(['1']);
  });
});

describe('removeMirroredEvents', () => {
  it('deletes a tracked event', async () => {
    const { runtime } = await createMirroredVisit();
    await removeMirroredEvents(runtime);
    expect(listEvents(runtime)).toEqual([]);
  });

  it('deletes an event that is too old to be tracked', async () => {
    const { runtime } = await createMirroredVisit();
    runtime.ports.clock.setNow('2029-01-01T12:00');
    await reconcileCalendar(runtime);
    expect(listEvents(runtime)).toHaveLength(1);
    await removeMirroredEvents(runtime);
    expect(listEvents(runtime)).toEqual([]);
  });

  it('rejects when the calendar fails', async () => {
    const { runtime, calendar } = await createMirroredVisit();
    jest.spyOn(calendar, 'deleteEvent').mockRejectedValue(new Error('provider unavailable'));
    await expect(removeMirroredEvents(runtime)).rejects.toThrow('provider unavailable');
  });
});
