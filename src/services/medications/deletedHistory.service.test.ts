import { exportToText } from '../../../test/support/backup';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { addTestMedication, setUpMedication, TEST_DATE } from '../../../test/support/medications';
import { readStoredRecords } from '../../../test/support/storedRecords';
import { connectDevice, joinDevice, syncInOrder } from '../../../test/support/syncDevices';
import { createDoseId } from '../../domain/medications/dose';
import { deleteRecord, undeleteRecord } from '../records.service';
import { purgeTombstones } from '../storage.service';
import { disconnectSync } from '../sync/connection.service';
import { purgeDeletedHistory } from './deletedHistory.service';
import { updateMedication } from './editMedication.service';
import { logDoses } from './logDose.service';

const DELETION_DATE = '2027-01-20';
const DAY_29 = '2027-02-18';
const DAY_31 = '2027-02-20';

/** The medication has two dose events and one archived version. It ends on `DELETION_DATE`. */
function createHistory() {
  const context = setUpMedication();
  const { runtime, medId, setTime, logDose } = context;
  logDose();
  setTime('07:00', '2027-01-13');
  updateMedication(runtime, medId, { dose: 10 });
  logDose('08:00', '2027-01-13');
  setTime('07:00', DELETION_DATE);
  updateMedication(runtime, medId, { dose: 5 });
  return context;
}

function deleteMedicationAndAdvance(date: string) {
  const context = createHistory();
  deleteRecord(context.runtime, 'medication', context.medId);
  context.setTime('07:00', date);
  return context;
}

it('exports no record of a deleted medication', async () => {
  const { runtime, medId } = deleteMedicationAndAdvance(DELETION_DATE);
  expect(await exportToText(runtime)).not.toContain(medId);
});

describe('purgeDeletedHistory', () => {
  it('leaves no record of the medication on day 31', async () => {
    const { runtime, medId } = deleteMedicationAndAdvance(DAY_31);
    purgeTombstones(runtime);
    await purgeDeletedHistory(runtime);
    expect(JSON.stringify(readStoredRecords(runtime))).not.toContain(medId);
  });

  it('keeps the history restorable on day 29', async () => {
    const { runtime, medId, listDay } = deleteMedicationAndAdvance(DAY_29);
    await purgeDeletedHistory(runtime);
    undeleteRecord(runtime, 'medication', medId);
    expect(listDay()).toMatchObject([{ status: 'taken', dose: 5 }]);
  });

  it('keeps the events of another medication', async () => {
    const { runtime } = deleteMedicationAndAdvance(DAY_31);
    const { id } = addTestMedication(runtime);
    logDoses(runtime, [createDoseId(id, DAY_31, '08:00')], 'taken');
    await purgeDeletedHistory(runtime);
    expect(runtime.records.list('doseEvent')).toMatchObject([{ medId: id }]);
  });

  it('keeps an event whose medication sync has not delivered yet', async () => {
    const [event] = createHistory().runtime.records.list('doseEvent');
    const runtime = createTestRuntime({ now: '2027-06-01T12:00:00Z' });
    runtime.records.merge('doseEvent', event!);
    await purgeDeletedHistory(runtime);
    expect(runtime.records.list('doseEvent')).toMatchObject([{ date: TEST_DATE }]);
  });

  it('removes the events from the sync target', async () => {
    const { runtime } = deleteMedicationAndAdvance(DAY_31);
    await connectDevice(runtime);
    await syncInOrder(runtime);
    await purgeDeletedHistory(runtime);
    await syncInOrder(runtime);
    const tablet = await joinDevice(runtime.ports.remoteStorage.files);
    expect(tablet.records.list('doseEvent')).toEqual([]);
  });

  it('keeps the history that another device still uses when it runs with sync off', async () => {
    const { runtime, medId, setTime } = createHistory();
    await connectDevice(runtime);
    await syncInOrder(runtime);
    const tablet = await joinDevice(runtime.ports.remoteStorage.files, { now: `${DAY_29}T12:00:00Z` });
    await disconnectSync(runtime);
    deleteRecord(runtime, 'medication', medId);
    tablet.records.save('medication', { ...tablet.records.get('medication', medId)!, note: 'With food' });

    setTime('07:00', DAY_31);
    await purgeDeletedHistory(runtime);
    await connectDevice(runtime);
    await syncInOrder(tablet, runtime, tablet);
    expect([runtime, tablet].map(({ records }) => records.list('doseEvent').length)).toEqual([2, 2]);
  });

  it('finishes after a restart when any write fails', async () => {
    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
      const { runtime } = deleteMedicationAndAdvance(DAY_31);
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      hasFailed = await purgeDeletedHistory(runtime).then(
        () => false,
        () => true,
      );
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      const restarted = restartRuntime(runtime);
      await purgeDeletedHistory(restarted);
      expect([...restarted.records.list('doseEvent'), ...restarted.records.list('archivedRegimen')]).toEqual(
        [],
      );
    }
  });
});
