import fc from 'fast-check';

import { createTestRuntime, restartRuntime, type TestRuntime } from '../../test/support/createTestRuntime';

const drink = (id: string, at: string, ml = 100) => ({ id, at, ml, source: 'app' as const });
const listIds = (runtime: TestRuntime, query = {}) =>
  runtime.records.list('fluidEntry', query).map(({ id }) => id);

function createRuntimeWithDrinks() {
  const runtime = createTestRuntime();
  runtime.records.save('fluidEntry', drink('c', '2027-01-02T00:00:00.000Z'));
  runtime.records.save('fluidEntry', drink('a', '2026-12-31T23:59:59.999Z'));
  runtime.records.save('fluidEntry', drink('b', '2027-01-01T00:00:00.000Z'));
  return runtime;
}

describe('reads', () => {
  it('lists records in time order after a restart', () => {
    expect(listIds(restartRuntime(createRuntimeWithDrinks()))).toEqual(['a', 'b', 'c']);
  });

  it('includes query.from and excludes query.to', () => {
    const range = { from: '2027-01-01T00:00:00.000Z', to: '2027-01-02T00:00:00.000Z' };
    expect(listIds(createRuntimeWithDrinks(), range)).toEqual(['b']);
  });

  it('stops at query.limit when reading newest first', () => {
    expect(listIds(createRuntimeWithDrinks(), { order: 'newestFirst', limit: 2 })).toEqual(['c', 'b']);
  });

  it('reads no record outside the range', () => {
    const runtime = restartRuntime(createRuntimeWithDrinks());
    const getSpy = jest.spyOn(runtime.ports.keyValueStore, 'get');
    listIds(runtime, { from: '2027-01-02T00:00:00.000Z' });
    expect(getSpy.mock.calls.flat().filter((key) => key.startsWith('record/'))).toEqual([
      'record/fluidEntry/c',
    ]);
  });
});

describe('writes', () => {
  it('lists a record once after its date changes', () => {
    const runtime = createRuntimeWithDrinks();
    runtime.records.save('fluidEntry', drink('a', '2027-01-05T12:00:00.000Z'));
    expect(listIds(restartRuntime(runtime))).toEqual(['b', 'c', 'a']);
  });

  it('increases updatedAt when the clock has moved back', () => {
    const runtime = createTestRuntime();
    const first = runtime.records.save('fluidEntry', drink('a', '2027-01-01T00:00:00.000Z'));
    runtime.ports.clock.setNow('2020-01-01T00:00:00Z');
    expect(runtime.records.save('fluidEntry', first).updatedAt > first.updatedAt).toBe(true);
  });

  it('rejects an invalid draft before any write', () => {
    const runtime = createTestRuntime();
    const keysBefore = runtime.ports.keyValueStore.listKeys();
    expect(() => runtime.records.save('fluidEntry', drink('a', '2027-01-01T00:00:00.000Z', 0))).toThrow();
    expect(runtime.ports.keyValueStore.listKeys()).toEqual(keysBefore);
  });

  it('restores the fields of a deleted record', () => {
    const runtime = createRuntimeWithDrinks();
    runtime.records.delete('fluidEntry', 'b');
    runtime.records.undelete('fluidEntry', 'b');
    expect(runtime.records.get('fluidEntry', 'b')).toMatchObject(drink('b', '2027-01-01T00:00:00.000Z'));
  });

  it('keeps an existing record when a default with its id is saved', () => {
    const runtime = createRuntimeWithDrinks();
    runtime.records.saveDefault('fluidEntry', drink('b', '2027-01-01T00:00:00.000Z', 999));
    expect(runtime.records.get('fluidEntry', 'b')?.ml).toBe(100);
  });

  it.each([0, 1, 2, 3])('neither loses nor doubles a moved record when write %i fails', (writeCount) => {
    const runtime = createRuntimeWithDrinks();
    runtime.ports.keyValueStore.remainingWriteCount = writeCount;
    expect(() => runtime.records.save('fluidEntry', drink('a', '2028-03-01T00:00:00.000Z'))).toThrow();
    expect(listIds(restartRuntime(runtime))).toEqual(['a', 'b', 'c']);
  });
});

describe('cached reads', () => {
  it('match a restarted store after any sequence of saves, moves and deletions', () => {
    const operation = fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      day: fc.integer({ min: 1, max: 3 }),
      isDelete: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(operation), (operations) => {
        const runtime = createTestRuntime();
        for (const { id, day, isDelete } of operations) {
          if (isDelete) runtime.records.delete('fluidEntry', id);
          else runtime.records.save('fluidEntry', drink(id, `2027-01-0${day}T12:00:00.000Z`));
          expect(runtime.records.list('fluidEntry')).toEqual(
            restartRuntime(runtime).records.list('fluidEntry'),
          );
        }
      }),
      { seed: 1 },
    );
  });
});

describe('merge', () => {
  it.each([
    ['a later', '2027-02-01T00:00:00.000Z', 200],
    ['an earlier', '2027-01-01T00:00:00.000Z', 100],
  ])('resolves %s updatedAt by last-write-wins', (_description, updatedAt, expectedMl) => {
    const { records } = createRuntimeWithDrinks();
    records.merge('fluidEntry', { ...records.get('fluidEntry', 'a')!, ml: 200, updatedAt });
    expect(records.get('fluidEntry', 'a')?.ml).toBe(expectedMl);
  });

  it('does not queue a change for the consumer that supplied it', () => {
    const { records, changeQueues } = createRuntimeWithDrinks();
    changeQueues.enable('sync');
    changeQueues.enable('health', ['fluidEntry']);
    records.merge('fluidEntry', { ...records.get('fluidEntry', 'a')!, id: 'd' }, 'sync');
    expect([changeQueues.get('sync').getLength(), changeQueues.get('health').getLength()]).toEqual([0, 1]);
  });
});

describe('corrupt keys', () => {
  function corruptKey(key: string) {
    const runtime = createRuntimeWithDrinks();
    runtime.ports.keyValueStore.set(key, '{"id":');
    return restartRuntime(runtime);
  }

  it('skips and counts an unreadable record', () => {
    const runtime = corruptKey('record/fluidEntry/b');
    expect(listIds(runtime)).toEqual(['a', 'c']);
    expect(runtime.records.countUnreadable()).toBe(1);
  });

  it('keeps a copy of an unreadable record that a save replaces', () => {
    const runtime = corruptKey('record/fluidEntry/b');
    runtime.records.save('fluidEntry', drink('b', '2027-01-01T00:00:00.000Z'));
    expect(runtime.ports.keyValueStore.get('unreadable/record/fluidEntry/b')).toBe('{"id":');
  });

  it.each(['index/fluidEntry', 'index/fluidEntry/2027/01', 'index/fluidEntry/2027/01/01'])(
    'rebuilds %s from the records',
    (key) => {
      expect(listIds(corruptKey(key))).toEqual(['a', 'b', 'c']);
    },
  );
});
