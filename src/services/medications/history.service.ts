import { countDoses, type Dose, type DoseCounts } from '../../domain/medications/dose';
import type { Medication } from '../../domain/medications/medication';
import { groupBy } from '../../lib/collections';
import type { CalendarDate, DateRange } from '../../lib/dates';
import type { Runtime } from '../runtime';
import { listDoses, listMedicationDoses } from './dose.service';
import { listMedications } from './medication.service';
import { getStartDate } from './schedule.service';

export interface DoseHistory {
  totals: DoseCounts;
  /** Ordered by name. */
  medications: { medication: Medication; counts: DoseCounts }[];
  /** Newest first. A day with no doses is left out. */
  days: { date: CalendarDate; counts: DoseCounts; doses: Dose[] }[];
}

/** Returns the first date that can have a dose, or `undefined` with no medications. */
export function findFirstDoseDate(runtime: Runtime): CalendarDate | undefined {
  return listMedications(runtime)
    .map((medication) => getStartDate(runtime, medication))
    .sort()[0];
}

/** Covers the doses in `range` that are no longer pending: those of `medId`, or of every medication. */
export function getDoseHistory(runtime: Runtime, range: DateRange, medId?: string): DoseHistory {
  const allDoses =
    medId === undefined ? listDoses(runtime, range) : listMedicationDoses(runtime, medId, range);
  const doses = allDoses.filter(({ status }) => status !== 'pending');
  const dosesByMedId = groupBy(doses, ({ medication }) => medication.id);
  return {
    totals: countDoses(doses),
    medications: listMedications(runtime).flatMap((medication) => {
      const medicationDoses = dosesByMedId.get(medication.id);
      return medicationDoses ? [{ medication, counts: countDoses(medicationDoses) }] : [];
    }),
    days: [...groupBy(doses, ({ date }) => date)]
      .map(([date, dayDoses]) => ({ date, counts: countDoses(dayDoses), doses: dayDoses }))
      .reverse(),
  };
}
