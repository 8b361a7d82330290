import { restartRuntime } from '../../../test/support/createTestRuntime';
import { setUpMedication, TEST_DATE } from '../../../test/support/medications';
import { listPageTexts } from '../../../test/support/reports';
import { EVERY_WEEKDAY } from '../../domain/medications/medication';
import { addCalendarDays } from '../../lib/dates';
import { saveRecord } from '../records.service';
import { createVisitSummary } from '../reports/visitSummary.service';
import type { Runtime } from '../runtime';
import { listDoses } from './dose.service';
import { updateMedication } from './editMedication.service';
import { findFirstDoseDate } from './history.service';

const DAYS_PER_EDIT = 4;

/** Starts at 5 mg on `TEST_DATE`, and adds 1 mg at 07:00 on every fourth day. Ends on the next such day. */
function editRepeatedly(editCount: number) {
  const context = setUpMedication();
  const advanceToEdit = (index: number) =>
    context.setTime('07:00', addCalendarDays(TEST_DATE, index * DAYS_PER_EDIT));
  for (let index = 1; index <= editCount; index++) {
    advanceToEdit(index);
    updateMedication(context.runtime, context.medId, { dose: 5 + index });
  }
  advanceToEdit(editCount + 1);
  return context;
}

function listStrengths(runtime: Runtime, start = TEST_DATE, end = '2027-01-23') {
  return listDoses(runtime, { start, end }).map(({ dose }) => dose);
}

const FIRST_STRENGTHS = [5, 5, 5, 5, 6, 6, 6, 6, 7, 7, 7, 7];

describe('a medication with many edits', () => {
  it('keeps one earlier version in its record', () => {
    const { runtime, medId } = editRepeatedly(30);
    expect(runtime.records.get('medication', medId)?.earlierVersions).toHaveLength(1);
  });

  it('keeps the strength of each past dose', () => {
    expect(listStrengths(editRepeatedly(30).runtime)).toEqual(FIRST_STRENGTHS);
  });

  it('lists a range that starts inside an archived version', () => {
    expect(listStrengths(editRepeatedly(30).runtime, '2027-01-19', '2027-01-20')).toEqual([6, 7]);
  });

  it('keeps its first date', () => {
    expect(findFirstDoseDate(editRepeatedly(30).runtime)).toBe(TEST_DATE);
  });

  it('doubles no dose after Undo of an edit that archived a version', () => {
    const { runtime, medId } = editRepeatedly(2);
    const previous = runtime.records.get('medication', medId)!;
    updateMedication(runtime, medId, { dose: 20 });
    saveRecord(runtime, 'medication', previous);
    expect(listStrengths(runtime)).toEqual(FIRST_STRENGTHS);
  });

  it('loses and doubles no dose when any write of an edit fails', () => {
    for (let writeCount = 0, hasFailed = true; hasFailed; writeCount++) {
      const { runtime, medId } = editRepeatedly(2);
      runtime.ports.keyValueStore.remainingWriteCount = writeCount;
      try {
        updateMedication(runtime, medId, { dose: 20 });
        hasFailed = false;
      } catch (error) {
        expect(String(error)).toContain('no space left');
      }
      runtime.ports.keyValueStore.remainingWriteCount = Infinity;
      expect(listStrengths(restartRuntime(runtime))).toEqual(FIRST_STRENGTHS);
    }
  });
});

describe('the visit summary after 5 mg on three weekdays becomes 10 mg daily', () => {
  function changeSchedule() {
    const context = setUpMedication({ days: [1, 3, 5] }, { now: '2027-01-04T07:00-05:00' });
    for (const date of ['2027-01-04', '2027-01-06', '2027-01-08']) {
      context.setTime('08:00', date);
      context.logDose('08:00', date);
    }
    context.setTime('07:00', '2027-01-11');
    updateMedication(context.runtime, context.medId, { dose: 10, days: EVERY_WEEKDAY });
    context.setTime('12:00', '2027-01-20');
    return context;
  }

  async function getSummaryText(runtime: Runtime) {
    const range = { start: '2027-01-04', end: '2027-01-12' };
    return listPageTexts(await createVisitSummary(runtime, { range, sections: ['medications'] })).join('');
  }

  const EXPECTED_ROWS = 'Amlodipine 5 mg Jan 4 to Jan 8 3 0 0 Amlodipine 10 mg Jan 11 to Jan 12 0 0 2';

  it('has three taken 5 mg doses and misses only 10 mg doses', async () => {
    expect(await getSummaryText(changeSchedule().runtime)).toContain(EXPECTED_ROWS);
  });

  it('has the same rows after a later edit archives the first schedule', async () => {
    const { runtime, medId } = changeSchedule();
    updateMedication(runtime, medId, { dose: 20 });
    expect(await getSummaryText(runtime)).toContain(EXPECTED_ROWS);
  });
});
