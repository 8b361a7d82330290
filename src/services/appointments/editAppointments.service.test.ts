import {
  createAppointmentFields,
  saveTreatments,
  saveVisit,
  TREATMENT_RULE,
} from '../../../test/support/appointments';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import type { RepeatRule } from '../../domain/appointments/series';
import { toClockTime } from '../../lib/dates';
import { WriteLockedError } from '../entitlement.service';
import { appointmentChangeReconciler } from './appointmentChange';
import { deleteAppointment, saveAppointment, undoAppointmentChange } from './editAppointments.service';

const ORIGINAL = ['13 07:00', '15 07:00', '18 07:00', '20 07:00'];

/** Returns the day of the month and the clock time of each appointment. */
function listStarts({ records }: TestRuntime) {
  return records
    .list('appointment')
    .map(({ startAt }) => `${new Date(startAt).getDate()} ${toClockTime(startAt)}`);
}

function createSeries() {
  const runtime = createTestRuntime();
  saveTreatments(runtime);
  const occurrences = runtime.records.list('appointment');
  const edit = (index: number, start: string, rule?: RepeatRule) =>
    saveAppointment(runtime, { id: occurrences[index]!.id, fields: createAppointmentFields(start), rule });
  return { runtime, occurrences, edit };
}

describe('saveAppointment', () => {
  it('changes one occurrence when there is no rule', () => {
    const { runtime, edit } = createSeries();
    edit(1, '2027-01-16T09:00');
    expect(listStarts(runtime)).toEqual(['13 07:00', '16 09:00', '18 07:00', '20 07:00']);
  });

  it('changes this and the following occurrences when there is a rule', () => {
    const { runtime, edit } = createSeries();
    edit(2, '2027-01-18T12:00', TREATMENT_RULE);
    expect(listStarts(runtime)).toEqual(['13 07:00', '15 07:00', '18 12:00', '20 12:00']);
  });

  it('replaces the following occurrences when the weekdays change', () => {
    const { runtime, edit } = createSeries();
    edit(1, '2027-01-15T07:00', { weekdays: [2, 6], until: '2027-01-20' });
    expect(listStarts(runtime)).toEqual(['13 07:00', '16 07:00', '19 07:00']);
  });

  it('does not recreate a deleted occurrence when only the time changes', () => {
    const { runtime, occurrences, edit } = createSeries();
    deleteAppointment(runtime, occurrences[1]!, 'one');
    edit(0, '2027-01-13T08:00', TREATMENT_RULE);
    expect(listStarts(runtime)).toEqual(['13 08:00', '18 08:00', '20 08:00']);
  });

  it('keeps the date of a moved occurrence when only the time changes', () => {
    const { runtime, edit } = createSeries();
    edit(1, '2027-01-16T07:00');
    edit(0, '2027-01-13T08:00', TREATMENT_RULE);
    expect(listStarts(runtime)).toEqual(['13 08:00', '16 08:00', '18 08:00', '20 08:00']);
  });

  it('extends a series to a later until', () => {
    const { runtime, edit } = createSeries();
    edit(3, '2027-01-20T07:00', { ...TREATMENT_RULE, until: '2027-01-25' });
    expect(listStarts(runtime)).toEqual([...ORIGINAL, '22 07:00', '25 07:00']);
  });

  it('doubles no date when a series is moved onto its earlier occurrences', () => {
    const { runtime, edit } = createSeries();
    edit(2, '2027-01-15T09:00', TREATMENT_RULE);
    expect(listStarts(runtime)).toEqual(['13 07:00', '15 09:00', '18 09:00', '20 09:00']);
  });

  it('makes a single appointment the first occurrence of a new series', () => {
    const runtime = createTestRuntime();
    const fields = saveVisit(runtime, '2027-01-18T07:00');
    saveAppointment(runtime, { id: 'visit', fields, rule: TREATMENT_RULE });
    expect(listStarts(runtime)).toEqual(['18 07:00', '20 07:00']);
  });

  it('throws while lapsed', () => {
    expect(() => saveTreatments(createTestRuntime({ entitlement: 'lapsed' }))).toThrow(WriteLockedError);
  });
});

describe('deleteAppointment', () => {
  it('keeps earlier occurrences and other appointments for scope "following"', () => {
    const { runtime, occurrences } = createSeries();
    saveVisit(runtime, '2027-01-19T10:30');
    deleteAppointment(runtime, occurrences[1]!, 'following');
    expect(listStarts(runtime)).toEqual(['13 07:00', '19 10:30']);
  });
});

describe('undoAppointmentChange', () => {
  it('restores only the occurrences that the change deleted', () => {
    const { runtime, occurrences } = createSeries();
    deleteAppointment(runtime, occurrences[2]!, 'one');
    undoAppointmentChange(runtime, deleteAppointment(runtime, occurrences[0]!, 'following'));
    expect(listStarts(runtime)).toEqual(['13 07:00', '15 07:00', '20 07:00']);
  });

  it('reverts an edit that moved and added occurrences', () => {
    const { runtime, edit } = createSeries();
    undoAppointmentChange(runtime, edit(1, '2027-01-15T09:00', { weekdays: [2, 4, 6], until: '2027-01-30' }));
    expect(listStarts(runtime)).toEqual(ORIGINAL);
  });
});

type Series = ReturnType<typeof createSeries>;

describe.each([
  {
    name: 'adding a series',
    write: ({ runtime }: Series) =>
      saveAppointment(runtime, {
        // Each opening of the form has its own id.
        id: runtime.ports.idGenerator.createId(),
        fields: createAppointmentFields('2027-01-23T09:00'),
        rule: { weekdays: [6], until: '2027-01-30' },
      }),
    expected: [...ORIGINAL, '23 09:00', '30 09:00'],
  },
  {
    name: 'editing the following occurrences',
    write: ({ edit }: Series) => edit(1, '2027-01-15T09:00', { weekdays: [2, 6], until: '2027-01-20' }),
    expected: ['13 07:00', '16 09:00', '19 09:00'],
  },
  {
    name: 'deleting the following occurrences',
    write: ({ runtime, occurrences }: Series) => deleteAppointment(runtime, occurrences[1]!, 'following'),
    expected: ['13 07:00'],
  },
])('a failed write while $name', ({ write, expected }) => {
  /** Yields a series for each write of `write`, after that write has failed. */
  function* interruptEachWrite() {
    for (let writeCount = 0; ; writeCount++) {
      const series = createSeries();
      const { keyValueStore } = series.runtime.ports;
      keyValueStore.remainingWriteCount = writeCount;
      try {
        write(series);
        return;
      } catch (error) {
        expect(String(error)).toContain('no space left');
      }
      keyValueStore.remainingWriteCount = Infinity;
      yield series;
    }
  }

  it('leaves none of the change after a restart', async () => {
    for (const series of interruptEachWrite()) {
      const runtime = restartRuntime(series.runtime);
      await appointmentChangeReconciler.reconcile(runtime);
      expect(listStarts(runtime)).toEqual(ORIGINAL);
    }
  });

  it('doubles nothing when the action is repeated', () => {
    for (const series of interruptEachWrite()) {
      write(series);
      expect(listStarts(series.runtime)).toEqual(expected);
    }
  });
});
