import { isLogged } from '../../domain/medications/dose';
import {
  toLocalDateTime,
  type Medication,
  type MedicationState,
  type Regimen,
} from '../../domain/medications/medication';
import { applyRegimenChange, hasNewTimes } from '../../domain/medications/regimenVersions';
import { toCalendarDate, type ClockTime } from '../../lib/dates';
import { getNow } from '../clock.service';
import { getRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { listMedicationDoses } from './dose.service';
import { archiveEndedVersions } from './schedule.service';
import { getCountTime } from './stock.service';

export interface MedicationDetails
  extends Omit<Regimen, 'active'>, Pick<Medication, 'name' | 'form' | 'note' | 'refillAt'> {}

export function addMedication(runtime: Runtime, details: MedicationDetails, onHand?: number): Medication {
  const now = getNow(runtime);
  return saveRecord(runtime, 'medication', {
    ...details,
    active: true,
    appliesAfter: toLocalDateTime(now),
    earlierVersions: [],
    onHand,
    countedAt: onHand === undefined ? undefined : now.toISOString(),
  });
}

/** True when `times` has a new time and one of the medication's doses was already due or logged today. */
export function doTimesStartTomorrow(
  runtime: Runtime,
  medId: string | undefined,
  times: readonly ClockTime[],
): boolean {
  const medication = getRecord(runtime, 'medication', medId);
  const now = getNow(runtime);
  if (!medication || !hasNewTimes(medication, times, now)) return false;

  const today = toCalendarDate(now);
  return listMedicationDoses(runtime, medication.id, { start: today, end: today }).some(
    (dose) => isLogged(dose) || dose.scheduledAt <= now.toISOString(),
  );
}

type MedicationChanges = Partial<MedicationDetails & Pick<Medication, 'active' | 'isStopped' | 'onHand'>>;

/** Changes only later doses. An `onHand` key in `changes` saves a new count, or with `undefined` removes it. */
export function updateMedication(runtime: Runtime, medId: string, changes: MedicationChanges): Medication {
  // Sync can delete the medication while its form is open. The edit is later, so it restores the record.
  const stored = runtime.records.getVersion('medication', medId);
  if (!stored) throw new Error(`no medication has id ${medId}`);

  const medication = { ...stored, earlierVersions: archiveEndedVersions(runtime, stored) };
  const updated = { ...medication, ...changes };
  if ('onHand' in changes) {
    updated.countedAt = changes.onHand === undefined ? undefined : getCountTime(runtime, medId);
  }
  const { appliesAfter, earlierVersions } = applyRegimenChange(medication, {
    regimen: updated,
    now: getNow(runtime),
    startsTomorrow: doTimesStartTomorrow(runtime, medId, updated.times),
  });
  return saveRecord(runtime, 'medication', { ...updated, appliesAfter, earlierVersions });
}

export function setMedicationState(runtime: Runtime, medId: string, state: MedicationState): void {
  updateMedication(runtime, medId, {
    active: state === 'active',
    isStopped: state === 'stopped' || undefined,
  });
}
