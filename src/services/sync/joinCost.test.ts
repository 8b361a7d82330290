import { joinDevice, type ServerFiles } from '../../../test/support/syncDevices';
import {
  createSyncFile,
  MAX_RECORDS_PER_FILE,
  parseSyncFileName,
  selectFilesToCompact,
  type SyncFile,
} from '../../domain/sync/syncFile';
import { calculateSum } from '../../lib/collections';
import { syncNow } from './sync.service';

const FRESH_INSTALL = { scenario: 'fresh-install' } as const;
/** Heavy use, as in the benchmark. */
const RECORDS_PER_DAY = 34;

function createFiles(totalCount: number) {
  return Array.from({ length: Math.ceil(totalCount / MAX_RECORDS_PER_FILE) }, (_, index) => {
    const recordCount = Math.min(MAX_RECORDS_PER_FILE, totalCount - index * MAX_RECORDS_PER_FILE);
    return createSyncFile({ keyId: '0', installationId: '0', recordCount, byteCount: 0 }, '0');
  });
}

/** Returns one installation's files after a push and its compactions. It tracks record counts, not content. */
function simulatePush(previousFiles: SyncFile[], pushedCount: number) {
  let files = [...previousFiles, ...createFiles(pushedCount)];
  for (;;) {
    const sourceFiles = selectFilesToCompact(files);
    if (sourceFiles.length === 0) return files;
    const mergedCount = calculateSum(sourceFiles.map(({ recordCount }) => recordCount));
    files = [...files.filter((file) => !sourceFiles.includes(file)), ...createFiles(mergedCount)];
  }
}

describe('240 days of real syncing, which pass through every tier up to a full file', () => {
  const DAY_COUNT = 240;
  const files: ServerFiles = new Map();

  beforeAll(async () => {
    const phone = await joinDevice(files, FRESH_INSTALL);
    for (let day = 0; day < DAY_COUNT; day += 1) {
      const at = new Date(Date.UTC(2022, 0, day)).toISOString();
      for (let index = 0; index < RECORDS_PER_DAY; index += 1) {
        phone.records.save('fluidEntry', { id: `${day}-${index}`, ml: 100, source: 'app', at });
      }
      await syncNow(phone);
    }
  });

  it('leave the files that simulatePush predicts', () => {
    const expectedFiles = Array<number>(DAY_COUNT).fill(RECORDS_PER_DAY).reduce(simulatePush, []);
    const recordCounts = [...files.keys()].map((name) => parseSyncFileName(name)?.recordCount);
    expect(recordCounts).toEqual(expectedFiles.map(({ recordCount }) => recordCount));
    expect(recordCounts).toContain(MAX_RECORDS_PER_FILE);
  });

  it('reach a new phone with one listing and one request per file', async () => {
    const newPhone = await joinDevice(files, FRESH_INSTALL);
    expect(newPhone.records.list('fluidEntry')).toHaveLength(DAY_COUNT * RECORDS_PER_DAY);
    expect(newPhone.ports.remoteStorage.requestCount).toBe(1 + files.size);
  });
});

it.each([
  ['once a day', 1],
  ['after every record', RECORDS_PER_DAY],
])(
  'lets a new phone join in under 100 requests on any day of five years of syncing %s',
  (_title, syncsPerDay) => {
    const filesByDevice: Record<'phone' | 'tablet', SyncFile[]> = { phone: [], tablet: [] };
    let maxRequestCount = 0;
    for (let day = 0; day < 5 * 365; day += 1) {
      const device = day % 7 === 0 ? 'tablet' : 'phone';
      for (let syncIndex = 0; syncIndex < syncsPerDay; syncIndex += 1) {
        filesByDevice[device] = simulatePush(filesByDevice[device], RECORDS_PER_DAY / syncsPerDay);
      }
      maxRequestCount = Math.max(
        maxRequestCount,
        1 + filesByDevice.phone.length + filesByDevice.tablet.length,
      );
    }
    expect(maxRequestCount).toBeLessThan(100);
  },
);
