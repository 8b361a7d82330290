import { createExportText, DRINK, planFromText, PROFILE } from '../../../test/support/backup';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { MAX_FILE_SIZE_BYTES } from '../../domain/backup/exportFile';
import { planRestore } from './restorePlan.service';

const TEXT = createExportText({ profile: [PROFILE], fluidEntry: [DRINK] });

const createPlan = (text: string) => planFromText(createTestRuntime({ scenario: 'fresh-install' }), text);

describe('a file that cannot be restored', () => {
  it.each([
    ['is cut in half', TEXT.slice(0, TEXT.length / 2), 'incomplete'],
    ['is empty', '', 'incomplete'],
    ['is CSV', 'date,ml\n2027-01-10,150', 'notAnExport'],
    ['is the JSON of another app', '{"schemaVersion":40,"medicines":[]}', 'notAnExport'],
    ['has a collection that is not a list', createExportText({ fluidEntry: DRINK }), 'notAnExport'],
    ['has an invalid exportedAt', createExportText({}, { exportedAt: 'yesterday' }), 'invalidHeader'],
    ['has a newer schemaVersion', createExportText({ fluidEntry: {} }, { schemaVersion: 2 }), 'newerVersion'],
    ['has records of an unknown collection', createExportText({ meal: [{}] }), 'unknownCollection'],
  ])('is refused when it %s', async (_title, text, cause) => {
    await expect(createPlan(text)).rejects.toMatchObject({ problem: { cause } });
  });

  it('is refused without being read when it exceeds 100 MB', async () => {
    const file = { name: 'large.json', sizeBytes: MAX_FILE_SIZE_BYTES + 1, readText: jest.fn() };
    await expect(planRestore(createTestRuntime(), file)).rejects.toMatchObject({
      problem: { cause: 'tooLarge' },
    });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('is refused when readText rejects', async () => {
    const file = { name: 'cloud.json', sizeBytes: 10, readText: () => Promise.reject(new Error('offline')) };
    await expect(planRestore(createTestRuntime(), file)).rejects.toMatchObject({
      problem: { cause: 'unreadable' },
    });
  });

  it.each([
    ['an invalid value', { ...DRINK, id: 'second', ml: -5 }, { id: 'second', field: 'ml' }],
    ['null in a required field', { ...DRINK, id: 'second', at: null }, { id: 'second', field: 'at' }],
    ['a slash in its id', { ...DRINK, id: 'a/b' }, { id: 'a/b', field: 'id' }],
    ['no fields', 7, { field: '' }],
  ])('names the collection, record and field of a record with %s', async (_title, record, expected) => {
    await expect(createPlan(createExportText({ fluidEntry: [DRINK, record] }))).rejects.toMatchObject({
      problem: { cause: 'invalidRecord', collection: 'fluidEntry', position: 2, ...expected },
    });
  });
});

describe('planRestore', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${TEXT}`],
    ['CRLF and tabs', JSON.stringify(JSON.parse(TEXT), undefined, '\t').replaceAll('\n', '\r\n')],
    [
      'null in optional fields',
      createExportText({ profile: [{ ...PROFILE, fluidLimitMl: null }], fluidEntry: [DRINK] }),
    ],
  ])('gives the same plan for a copy with %s', async (_title, text) => {
    expect(await createPlan(text)).toEqual(await createPlan(TEXT));
  });

  it('treats null in a nested optional field as absent', async () => {
    const change = {
      ...DRINK,
      status: 'onHold',
      statusChangedAt: '2026-05-01',
      sequence: 0,
      hold: { reason: null },
    };
    const { newerRecords } = await createPlan(createExportText({ listingChange: [change] }));
    expect(newerRecords[0]?.record).toHaveProperty('hold', {});
  });

  it('counts the records of each collection', async () => {
    expect(Object.fromEntries((await createPlan(TEXT)).recordCounts)).toEqual({ profile: 1, fluidEntry: 1 });
  });

  it('writes nothing', async () => {
    const runtime = createTestRuntime();
    runtime.ports.keyValueStore.remainingWriteCount = 0;
    await expect(planFromText(runtime, TEXT)).resolves.toMatchObject({ displayName: 'Alex Kim' });
  });
});
