import { createAppointmentFields } from '../../../test/support/appointments';
import { createChecklistItem } from '../../../test/support/createChecklistItem';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { addCompletion } from '../../domain/transplant/checklistCompletions';
import { saveAppointment } from '../appointments/editAppointments.service';
import type { Runtime } from '../runtime';
import { listChecklistEntries } from './checklist.service';
import { bookChecklistItem, getChecklistItem } from './checklistBooking.service';

function bookItem(runtime: Runtime, startTime = '2027-01-14T22:30') {
  bookChecklistItem(runtime, getChecklistItem(runtime, 'item')!, createAppointmentFields(startTime));
}

function getAppointmentId(runtime: Runtime) {
  return getChecklistItem(runtime, 'item')!.appointmentId!;
}

function createRuntimeWithItem() {
  const runtime = createTestRuntime();
  runtime.records.save('checklistItem', createChecklistItem());
  return runtime;
}

function createBookedRuntime() {
  const runtime = createRuntimeWithItem();
  bookItem(runtime);
  return runtime;
}

describe('a checklist item booked as an appointment', () => {
  it('is booked on the local date of the appointment', () => {
    expect(listChecklistEntries(createBookedRuntime())).toMatchObject([
      { status: 'booked', item: { bookedOn: '2027-01-14' } },
    ]);
  });

  it('follows the appointment to another date', () => {
    const runtime = createBookedRuntime();
    saveAppointment(runtime, {
      id: getAppointmentId(runtime),
      fields: createAppointmentFields('2027-02-03T09:00'),
    });
    expect(getChecklistItem(runtime, 'item')?.bookedOn).toBe('2027-02-03');
  });

  it('is to do while the appointment is deleted', () => {
    const runtime = createBookedRuntime();
    runtime.records.delete('appointment', getAppointmentId(runtime));
    expect(listChecklistEntries(runtime)).toMatchObject([{ status: 'toDo' }]);
  });

  it('is booked again when the appointment is restored', () => {
    const runtime = createBookedRuntime();
    runtime.records.delete('appointment', getAppointmentId(runtime));
    runtime.records.undelete('appointment', getAppointmentId(runtime));
    expect(listChecklistEntries(runtime)).toMatchObject([{ status: 'booked' }]);
  });

  it('has no booking after a completion', () => {
    const runtime = createBookedRuntime();
    runtime.records.save('checklistItem', addCompletion(getChecklistItem(runtime, 'item')!, '2027-01-12'));
    expect(getChecklistItem(runtime, 'item')?.bookedOn).toBeUndefined();
  });

  it('keeps the earlier appointment when its renewal is booked', () => {
    const runtime = createBookedRuntime();
    runtime.records.save('checklistItem', addCompletion(getChecklistItem(runtime, 'item')!, '2027-01-12'));
    bookItem(runtime, '2028-01-10T09:00');
    expect(runtime.records.list('appointment')).toHaveLength(2);
  });

  it('has one appointment when booking is repeated after any failed write', () => {
    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
      const interrupted = createRuntimeWithItem();
      interrupted.ports.keyValueStore.remainingWriteCount = writeCount;
      try {
        bookItem(interrupted);
        hasFailed = false;
      } catch (error) {
        expect(String(error)).toContain('no space left');
      }
      interrupted.ports.keyValueStore.remainingWriteCount = Infinity;
      const runtime = restartRuntime(interrupted);
      if (hasFailed) bookItem(runtime);
      expect(runtime.records.list('appointment')).toHaveLength(1);
      expect(listChecklistEntries(runtime)).toMatchObject([{ status: 'booked' }]);
    }
  });
});
