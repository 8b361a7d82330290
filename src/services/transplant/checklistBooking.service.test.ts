import { createAppointmentFields, saveVisit } from '../../../test/support/appointments';
import { createChecklistItem } from '../../../test/support/createChecklistItem';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { addCompletion } from '../../domain/transplant/checklistCompletions';
import type { Runtime } from '../runtime';
import { listChecklistEntries } from './checklist.service';
import { bookChecklistItem, getChecklistItem } from './checklistBooking.service';

function bookItem(runtime: Runtime) {
  bookChecklistItem(runtime, 'item', { id: 'visit', fields: createAppointmentFields('2027-01-14T22:30') });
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
    saveVisit(runtime, '2027-02-03T09:00');
    expect(getChecklistItem(runtime, 'item')?.bookedOn).toBe('2027-02-03');
  });

  it('is to do while the appointment is deleted', () => {
    const runtime = createBookedRuntime();
    runtime.records.delete('appointment', 'visit');
    expect(listChecklistEntries(runtime)).toMatchObject([{ status: 'toDo' }]);
  });

  it('is booked again when the appointment is restored', () => {
    const runtime = createBookedRuntime();
    runtime.records.delete('appointment', 'visit');
    runtime.records.undelete('appointment', 'visit');
    expect(listChecklistEntries(runtime)).toMatchObject([{ status: 'booked' }]);
  });

  it('has no booking after a completion', () => {
    const runtime = createBookedRuntime();
    runtime.records.save('checklistItem', addCompletion(getChecklistItem(runtime, 'item')!, '2027-01-12'));
    expect(getChecklistItem(runtime, 'item')?.bookedOn).toBeUndefined();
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
      bookItem(runtime);
      expect(runtime.records.list('appointment')).toHaveLength(1);
      expect(listChecklistEntries(runtime)).toMatchObject([{ status: 'booked' }]);
    }
  });
});
