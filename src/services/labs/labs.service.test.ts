import fc from 'fast-check';

import { exportToText, restoreFromText } from '../../../test/support/backup';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { LAB_CATALOG } from '../../domain/labs/catalog';
import { getLabRange } from '../../domain/labs/flags';
import { WriteLockedError } from '../entitlement.service';
import { updateProfile } from '../profile.service';
import { deleteRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { saveLabDraw, undoLabDraw, type LabEntry } from './labDraw.service';
import {
  findUrgentLabResult,
  getLabHistory,
  listLabHistories,
  listLabOverview,
  listLatestLabResults,
  listUsualLabTests,
} from './labResults.service';
import {
  createCustomLabTest,
  deleteCustomLabTest,
  findLabTest,
  listAvailableLabTests,
  undeleteCustomLabTest,
  updateLabTest,
  type LabTestSettings,
} from './labTests.service';

const POTASSIUM = { testId: 'potassium', value: 5.8, unit: 'mEq/L' };
const HEMOGLOBIN = { testId: 'hemoglobin', value: 110, unit: 'g/L' };

function saveEntries(runtime: Runtime, entries: LabEntry[], drawnAt = '2027-01-12') {
  return saveLabDraw(runtime, { drawnAt, entries });
}

function editTest(runtime: Runtime, testId: string, settings: Omit<LabTestSettings, 'name'>) {
  const test = findLabTest(runtime, testId)!;
  updateLabTest(runtime, test, { name: test.name, ...settings });
}

function getLatestFlag(runtime: Runtime, testId: string) {
  return getLabHistory(runtime, testId)?.results[0]?.flag;
}

describe('saveLabDraw', () => {
  it('keeps the typed unit for the next draw', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [HEMOGLOBIN]);
    expect(findLabTest(runtime, 'hemoglobin')?.unit).toBe('g/L');
  });

  it('keeps a pre and a post sample of one date', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [
      { ...POTASSIUM, timing: 'pre' },
      { ...POTASSIUM, timing: 'post' },
    ]);
    expect(runtime.records.list('labResult')).toHaveLength(2);
  });

  it('stores each result once when it is repeated after any failed write', () => {
    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
      const interrupted = createTestRuntime();
      interrupted.ports.keyValueStore.remainingWriteCount = writeCount;
      try {
        saveEntries(interrupted, [POTASSIUM, HEMOGLOBIN]);
        hasFailed = false;
      } catch (error) {
        expect(String(error)).toContain('no space left');
      }
      interrupted.ports.keyValueStore.remainingWriteCount = Infinity;
      const runtime = restartRuntime(interrupted);
      saveEntries(runtime, [POTASSIUM, HEMOGLOBIN]);
      const histories = listLabHistories(runtime, { start: '2027-01-12', end: '2027-01-12' });
      expect(histories).toMatchObject([{ results: [POTASSIUM] }, { results: [HEMOGLOBIN] }]);
    }
  });

  it('throws WriteLockedError while lapsed', () => {
    expect(() => saveEntries(createTestRuntime({ entitlement: 'lapsed' }), [POTASSIUM])).toThrow(
      WriteLockedError,
    );
  });
});

describe('undoLabDraw', () => {
  it('deletes the new results and keeps an equal earlier one', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [POTASSIUM]);
    undoLabDraw(runtime, saveEntries(runtime, [POTASSIUM, HEMOGLOBIN]));
    expect(runtime.records.list('labResult')).toMatchObject([POTASSIUM]);
  });

  it('restores the unit of the test', () => {
    const runtime = createTestRuntime();
    undoLabDraw(runtime, saveEntries(runtime, [HEMOGLOBIN]));
    expect(findLabTest(runtime, 'hemoglobin')?.unit).toBe('g/dL');
  });

  it('restores a replaced note', () => {
    const runtime = createTestRuntime();
    const draw = { drawnAt: '2027-01-12', entries: [POTASSIUM] };
    saveLabDraw(runtime, { ...draw, note: 'First' });
    undoLabDraw(runtime, saveLabDraw(runtime, { ...draw, note: 'Second' }));
    expect(runtime.records.list('labResult')).toMatchObject([{ note: 'First' }]);
  });
});

describe('deleteCustomLabTest', () => {
  function createRuntimeWithCustomTest() {
    const runtime = createTestRuntime();
    const { id: testId } = createCustomLabTest(runtime, { name: 'Uric acid', unit: 'mg/dL' });
    saveEntries(runtime, [{ testId, value: 6, unit: 'mg/dL' }], '2026-12-01');
    saveEntries(runtime, [{ testId, value: 7, unit: 'mg/dL' }]);
    return { runtime, testId };
  }

  it('deletes the results of that test only', () => {
    const { runtime, testId } = createRuntimeWithCustomTest();
    saveEntries(runtime, [POTASSIUM]);
    deleteCustomLabTest(runtime, testId);
    expect(runtime.records.list('labResult')).toMatchObject([POTASSIUM]);
  });

  it('is reversed without restoring a result that was deleted earlier', () => {
    const { runtime, testId } = createRuntimeWithCustomTest();
    deleteRecord(runtime, 'labResult', runtime.records.getNewest('labResult')!.id);
    undeleteCustomLabTest(runtime, testId, deleteCustomLabTest(runtime, testId));
    expect(getLabHistory(runtime, testId)?.results).toMatchObject([{ value: 6 }]);
  });

  it('keeps the test when any write fails, so that a repeat deletes the remaining results', () => {
    for (let writeCount = 0; ; writeCount++) {
      const { runtime, testId } = createRuntimeWithCustomTest();
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      try {
        deleteCustomLabTest(runtime, testId);
        return;
      } catch (error) {
        expect(String(error)).toContain('no space left');
      }
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      expect(findLabTest(restartRuntime(runtime), testId)).toBeDefined();
    }
  });
});

describe('a test on its default range', () => {
  function exportPotassium() {
    const runtime = createTestRuntime();
    saveEntries(runtime, [POTASSIUM]);
    return exportToText(runtime);
  }

  it('is exported with its limits', async () => {
    expect(JSON.parse(await exportPotassium()).records.labTest).toMatchObject([{ low: 3.5, high: 5 }]);
  });

  it('is restored without limits', async () => {
    const runtime = createTestRuntime({ scenario: 'fresh-install' });
    await restoreFromText(runtime, await exportPotassium());
    expect(runtime.records.list('labTest')).toMatchObject([
      { usesDefaultRange: true, low: undefined, high: undefined },
    ]);
  });
});

describe('flags', () => {
  it('follow the modality while the test has its default range', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [HEMOGLOBIN]);
    expect(getLatestFlag(runtime, 'hemoglobin')).toBe('inRange');
    updateProfile(runtime, { modality: 'none' });
    expect(getLatestFlag(runtime, 'hemoglobin')).toBe('low');
  });

  it('are absent after the range is removed', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [POTASSIUM]);
    editTest(runtime, 'potassium', { unit: 'mEq/L', rangeSource: 'none' });
    expect(getLatestFlag(runtime, 'potassium')).toBeUndefined();
  });

  it('never change with the unit of the test', () => {
    const cases = LAB_CATALOG.flatMap(({ id, units }) =>
      units.flatMap((from) => units.map((to) => ({ id, from, to }))),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...cases),
        fc.constantFrom('default', 'own'),
        fc.integer({ min: -1, max: 1 }),
        ({ id, from, to }, rangeSource, stepCount) => {
          const runtime = createTestRuntime();
          const high = (from.target ?? from.general)?.[1] ?? from.bounds[1];
          editTest(runtime, id, { unit: from.unit, rangeSource, high });
          saveEntries(runtime, [
            { testId: id, unit: from.unit, value: high + stepCount * 10 ** -from.decimals },
          ]);
          const expected = getLatestFlag(runtime, id);

          const convertedRange = getLabRange(findLabTest(runtime, id)!, 'pdManual', to.unit);
          editTest(runtime, id, { unit: to.unit, rangeSource, ...convertedRange });
          expect(getLatestFlag(runtime, id)).toBe(expected);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('lists', () => {
  it('takes the latest result by date, not by order of entry', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [POTASSIUM]);
    saveEntries(runtime, [{ ...POTASSIUM, value: 4 }], '2026-12-01');
    expect(listLatestLabResults(runtime)).toMatchObject([{ latest: { value: 5.8, flag: 'high' } }]);
  });

  it('hides a result whose custom test is deleted, as a sync can leave one', () => {
    const runtime = createTestRuntime();
    const { id } = createCustomLabTest(runtime, { name: 'Uric acid', unit: 'mg/dL' });
    saveEntries(runtime, [{ testId: id, value: 6, unit: 'mg/dL' }]);
    deleteRecord(runtime, 'labTest', id);
    expect(listLabOverview(runtime)).toEqual([]);
  });

  it('adds a test with a result to the usual tests', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [{ testId: 'ferritin', value: 300, unit: 'ng/mL' }]);
    expect(listUsualLabTests(runtime).map(({ id }) => id)).toContain('ferritin');
  });

  it('offers only the Kt/V of the patient’s modality', () => {
    const ids = listAvailableLabTests(createTestRuntime()).map(({ id }) => id);
    expect(ids.filter((id) => id.startsWith('ktv'))).toEqual(['ktvPeritonealWeekly']);
  });

  it('reads one result per test and no other history for the overview', () => {
    const runtime = restartRuntime(createTestRuntime({ scenario: 'pd-manual' }));
    const readVersion = jest.spyOn(runtime.records, 'getVersion');
    const overview = listLabOverview(runtime);
    const names = readVersion.mock.calls
      .map(([name]) => name)
      .filter((name) => name !== 'profile' && name !== 'labTest');
    expect(names).toEqual(overview.map(() => 'labResult'));
  });

  it('finds an urgent potassium behind a later normal one', () => {
    const runtime = createTestRuntime();
    saveEntries(runtime, [{ ...POTASSIUM, value: 6.4 }], '2027-01-10');
    saveEntries(runtime, [{ ...POTASSIUM, value: 4 }]);
    expect(findUrgentLabResult(runtime)?.value).toBe(6.4);
  });
});
