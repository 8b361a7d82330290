import fc from 'fast-check';

import { exportToText, listAllRecords, restoreFromText } from '../../../test/support/backup';
import { createSampleRuntime } from '../../../test/support/createSampleRuntime';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { COLLECTION_NAMES, getCollection, type CollectionName } from '../../storage/collections';

const sampleRuntime = createSampleRuntime();

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('"', ',', '\n', '\\', '\u2028'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
});

function createReplacementArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value === 'string') return textArbitrary;
  if (typeof value === 'number') return fc.constantFrom(0, -value || 0, value / 3, value + 1);
  return typeof value === 'boolean' ? fc.boolean() : fc.constant(value);
}

/** Keeps, removes or replaces each field of a sample record, and discards a change that the schema rejects. */
function createRecordArbitrary(name: CollectionName) {
  const { schema } = getCollection(name);
  return fc.constantFrom(...sampleRuntime.records.list(name)).chain((sample) => {
    const { id: _id, ...fields } = sample;
    const changes = Object.entries(fields).map(([field, value]) =>
      fc
        .oneof(fc.constant(value), fc.constant(undefined), createReplacementArbitrary(value))
        .map((next) => ({ [field]: next })),
    );
    return fc.tuple(...changes).map((candidates) => ({
      name,
      record: candidates.reduce<typeof sample>(
        (record, change) => schema.safeParse({ ...record, ...change }).data ?? record,
        sample,
      ),
    }));
  });
}

it('has a sample record of every collection (add a missing one in createSampleRuntime)', () => {
  expect(COLLECTION_NAMES.filter((name) => sampleRuntime.records.list(name).length === 0)).toEqual([]);
});

it('restores the sample records unchanged', async () => {
  const target = createTestRuntime({ scenario: 'fresh-install' });
  await restoreFromText(target, await exportToText(sampleRuntime));
  expect(listAllRecords(target)).toEqual(listAllRecords(sampleRuntime));
});

it('restores equal records for every collection into an empty store', async () => {
  const storeArbitrary = fc.tuple(
    ...COLLECTION_NAMES.map((name) => fc.array(createRecordArbitrary(name), { minLength: 1, maxLength: 3 })),
  );
  await fc.assert(
    fc.asyncProperty(storeArbitrary, async (collections) => {
      const source = createTestRuntime({ scenario: 'fresh-install' });
      const target = createTestRuntime({ scenario: 'fresh-install' });
      collections.flat().forEach(({ name, record }) => source.records.merge(name, record));
      await restoreFromText(target, await exportToText(source));
      expect(listAllRecords(target)).toEqual(listAllRecords(source));
    }),
    { seed: 20270112, numRuns: 30 },
  );
});
