import { createChecklistItem } from '../../../test/support/createChecklistItem';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import type { ChecklistItem } from '../../domain/transplant/checklist';
import { STANDARD_CHECKLIST } from '../../domain/transplant/standardChecklist';
import { WriteLockedError } from '../entitlement.service';
import { deleteRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import {
  addStandardChecklist,
  getChecklistSummary,
  listChecklistAttention,
  listChecklistEntries,
  moveChecklistItem,
  saveChecklistItem,
} from './checklist.service';
import { transplantReminderSource } from './transplantReminderSource';

const listIds = (runtime: Runtime) => listChecklistEntries(runtime).map(({ id }) => id);
const getItem = (runtime: Runtime, id: string) => runtime.records.get('checklistItem', id)!;

function createRuntimeWithItems(...items: Partial<ChecklistItem>[]) {
  const runtime = createTestRuntime({ entitlement: 'active' });
  for (const fields of items) saveRecord(runtime, 'checklistItem', createChecklistItem(fields));
  return runtime;
}

function createRuntimeWithStandardList() {
  const runtime = createTestRuntime();
  addStandardChecklist(runtime);
  return runtime;
}

describe('addStandardChecklist', () => {
  const standardIds = STANDARD_CHECKLIST.map(({ id }) => id);

  it('stores every standard item in order', () => {
    expect(listIds(restartRuntime(createRuntimeWithStandardList()))).toEqual(standardIds);
  });

  it('leaves an edited item unchanged on a second call', () => {
    const runtime = createRuntimeWithStandardList();
    const edited = saveRecord(runtime, 'checklistItem', { ...getItem(runtime, 'ecg'), title: 'EKG' });
    addStandardChecklist(runtime);
    expect(getItem(runtime, 'ecg')).toEqual(edited);
  });

  it('restores a deleted standard item', () => {
    const runtime = createRuntimeWithStandardList();
    deleteRecord(runtime, 'checklistItem', 'ecg');
    expect(addStandardChecklist(runtime)).toEqual(['ecg']);
    expect(listIds(runtime)).toEqual(standardIds);
  });

  it('completes an interrupted call with no duplicates', () => {
    const runtime = createTestRuntime();
    runtime.ports.keyValueStore.remainingWriteCount = 11;
    expect(() => addStandardChecklist(runtime)).toThrow();
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    const restarted = restartRuntime(runtime);
    addStandardChecklist(restarted);
    expect(listIds(restarted)).toEqual(standardIds);
  });

  it('throws WriteLockedError while lapsed', () => {
    expect(() => addStandardChecklist(createTestRuntime({ entitlement: 'lapsed' }))).toThrow(
      WriteLockedError,
    );
  });
});

describe('saveChecklistItem', () => {
  it('appends a new item to its group', () => {
    const runtime = createRuntimeWithStandardList();
    const { id } = saveChecklistItem(runtime, { title: 'Angiogram', group: 'heart' });
    expect(listIds(runtime).slice(2, 5)).toEqual(['ecg', id, 'dental']);
  });

  it('appends an item to the group that it moves to', () => {
    const runtime = createRuntimeWithItems({ id: 'a', order: 0 }, { id: 'b', group: 'heart', order: 5 });
    saveChecklistItem(runtime, { title: 'A', group: 'heart' }, getItem(runtime, 'a'));
    expect(listIds(runtime)).toEqual(['b', 'a']);
  });

  it('keeps the dates of an edited item', () => {
    const runtime = createRuntimeWithItems({ doneAt: '2026-06-01', earlierDates: ['2025-06-01'] });
    const saved = saveChecklistItem(runtime, { title: 'Renamed', group: 'own' }, getItem(runtime, 'item'));
    expect(saved).toMatchObject({ done: true, doneAt: '2026-06-01', earlierDates: ['2025-06-01'] });
  });
});

describe('moveChecklistItem', () => {
  it('swaps an item with the next one', () => {
    const runtime = createRuntimeWithStandardList();
    moveChecklistItem(runtime, getItem(runtime, 'stressTest'), 1);
    expect(listIds(runtime).slice(0, 3)).toEqual(['echocardiogram', 'stressTest', 'ecg']);
  });

  it('does not move an item out of its group', () => {
    const runtime = createRuntimeWithStandardList();
    const expectedIds = listIds(runtime);
    moveChecklistItem(runtime, getItem(runtime, 'dental'), -1);
    expect(listIds(runtime)).toEqual(expectedIds);
  });

  it('swaps items that have the same order', () => {
    const runtime = createRuntimeWithItems({ id: 'a' }, { id: 'b' }, { id: 'c' });
    moveChecklistItem(runtime, getItem(runtime, 'c'), -1);
    expect(listIds(runtime)).toEqual(['a', 'c', 'b']);
  });
});

describe('expiry', () => {
  const yearly = { doneAt: '2026-06-15', validityMonths: 12 };
  const listReminders = (runtime: Runtime, from = '2026-01-01T00:00Z', to = '2028-01-01T00:00Z') =>
    transplantReminderSource.listReminders(runtime, { from: new Date(from), to: new Date(to) });

  it('lowers progress at the local midnight after the last valid day', () => {
    const runtime = createRuntimeWithItems(yearly, { id: 'other', doneAt: '2026-06-15' });
    runtime.ports.clock.setNow('2027-06-15T23:59:00-04:00');
    expect(getChecklistSummary(runtime).percent).toBe(100);
    runtime.ports.clock.setNow('2027-06-16T00:00:00-04:00');
    expect(getChecklistSummary(runtime).percent).toBe(50);
  });

  it('lists expired items before due-soon items, and no others', () => {
    const runtime = createRuntimeWithItems(
      { id: 'a', doneAt: '2026-02-01', validityMonths: 12 },
      { id: 'b', doneAt: '2025-12-01', validityMonths: 12 },
      { id: 'c', ...yearly },
    );
    expect(listChecklistAttention(runtime)).toMatchObject([
      { id: 'b', status: 'expired' },
      { id: 'a', status: 'dueSoon' },
    ]);
  });

  it('plans reminders at 09:00 on the first due-soon day and the first expired day', () => {
    expect(listReminders(createRuntimeWithItems(yearly))).toMatchObject([
      { at: '2027-04-16T13:00:00.000Z', detailedText: { title: 'Stress test is due soon' } },
      { at: '2027-06-16T13:00:00.000Z', detailedText: { title: 'Stress test expired' } },
    ]);
  });

  it('plans one reminder for items that expire on the same day', () => {
    const runtime = createRuntimeWithItems(yearly, { ...yearly, id: 'ecg', title: 'ECG', order: 1 });
    expect(listReminders(runtime, '2027-06-01T00:00Z')).toMatchObject([
      {
        link: '/transplant/checklist',
        detailedText: { title: '2 checklist items expired', body: 'Stress test, ECG' },
      },
    ]);
  });

  it('includes window.from and excludes window.to', () => {
    const reminders = listReminders(createRuntimeWithItems(yearly), '2027-04-16T13:00Z', '2027-06-16T13:00Z');
    expect(reminders).toMatchObject([{ at: '2027-04-16T13:00:00.000Z' }]);
  });

  it('omits the item title from privateBody', () => {
    const privateBodies = listReminders(createRuntimeWithItems(yearly)).map(({ privateBody }) => privateBody);
    expect(JSON.stringify(privateBodies)).not.toContain('Stress');
  });

  it('plans no due-soon reminder before the completion', () => {
    const runtime = createRuntimeWithItems({ doneAt: '2027-01-12', validityMonths: 1 });
    expect(listReminders(runtime)).toMatchObject([{ at: '2027-02-13T14:00:00.000Z' }]);
  });

  it('plans no reminder for an item that is not needed', () => {
    expect(listReminders(createRuntimeWithItems({ ...yearly, isNotNeeded: true }))).toEqual([]);
  });
});
