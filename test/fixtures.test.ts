import { readFileSync } from 'node:fs';

import { createFakePorts } from '../dev/fakes';
import { FakeClock } from '../dev/fakes/FakeClock';
import { InMemoryKeyValueStore } from '../dev/fakes/InMemoryKeyValueStore';
import { getRuntime } from '../src/services/runtime';
import { listAllRecords, restoreFromText } from './support/backup';
import { createTestRuntime } from './support/createTestRuntime';

// These files stand for what patients already have. Never regenerate them: add a migration.
const exportText = readFileSync('test/fixtures/v1/export.json', 'utf8');
const storeDump: Record<string, string> = JSON.parse(readFileSync('test/fixtures/v1/store.json', 'utf8'));

const expectedKeys = Object.keys(storeDump)
  .filter((key) => key.startsWith('record/'))
  .sort();

function listRecordKeys(collections: ReturnType<typeof listAllRecords>) {
  return Object.entries(collections)
    .flatMap(([name, records]) => records.map(({ id }) => `record/${name}/${id}`))
    .sort();
}

function readStoreDump() {
  const keyValueStore = new InMemoryKeyValueStore(new Map(Object.entries(storeDump)));
  return listAllRecords(getRuntime(createFakePorts(new FakeClock(new Date('2027-01-13')), keyValueStore)));
}

describe('schema version 1', () => {
  it('lists every record of the store dump', () => {
    expect(listRecordKeys(readStoreDump())).toEqual(expectedKeys);
  });

  it('restores the export to the records of the store dump', async () => {
    const runtime = createTestRuntime({ scenario: 'fresh-install' });
    await restoreFromText(runtime, exportText);
    expect(listAllRecords(runtime)).toEqual(readStoreDump());
  });
});
