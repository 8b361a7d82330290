import { createTestRuntime } from '../../test/support/createTestRuntime';
import { saveDrink } from '../../test/support/syncDevices';

function purgeDrink() {
  const runtime = createTestRuntime();
  const drink = saveDrink(runtime, 'drink', 777);
  runtime.records.delete('fluidEntry', 'drink');
  runtime.records.purge('fluidEntry', 'drink');
  return { runtime, drink, marker: runtime.records.getVersionOrMarker('fluidEntry', 'drink')! };
}

it('keeps only the id and the time of a purged tombstone', () => {
  expect(Object.keys(purgeDrink().marker)).toEqual(['id', 'updatedAt', 'deletedAt']);
});

it('refuses to merge a version from before the purged deletion', () => {
  const { runtime, drink } = purgeDrink();
  expect(runtime.records.merge('fluidEntry', drink)).toBe(false);
});

it.each(['save', 'saveDefault'] as const)(
  'dates a record that %s creates again after the deletion',
  (method) => {
    const { runtime, drink, marker } = purgeDrink();
    runtime.ports.clock.setNow('2020-01-01T00:00:00Z');
    runtime.records[method]('fluidEntry', drink);
    expect(runtime.records.get('fluidEntry', 'drink')!.updatedAt > marker.updatedAt).toBe(true);
  },
);
