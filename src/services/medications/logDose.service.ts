import type { Dose, DoseEvent, LoggedStatus } from '../../domain/medications/dose';
import type { Medication } from '../../domain/medications/medication';
import { MINUTE_MS, toCalendarDate, toClockTime, type Instant } from '../../lib/dates';
import { getNow } from '../clock.service';
import { deleteRecord, getRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { findDose } from './dose.service';

/** What Undo needs to reverse one write. */
interface DoseChange {
  id: string;
  previous: DoseEvent | undefined;
}

/** Follows a count that was just saved, even when the clock has not advanced, so that the dose is deducted. */
function getActionTime(runtime: Runtime, { countedAt }: Medication): Instant {
  const nowMs = getNow(runtime).getTime();
  const leadMs = countedAt === undefined ? -1 : Date.parse(countedAt) - nowMs;
  return new Date(leadMs >= 0 && leadMs < MINUTE_MS ? nowMs + leadMs + 1 : nowMs).toISOString();
}

function saveDoseEvent(runtime: Runtime, { medication, ...dose }: Dose, status: LoggedStatus): DoseChange {
  const previous = getRecord(runtime, 'doseEvent', dose.id);
  const actedAt = getActionTime(runtime, medication);
  saveRecord(runtime, 'doseEvent', { ...dose, medId: medication.id, status, actedAt });
  return { id: dose.id, previous };
}

/** Ignores a dose that no longer exists or already has `status`, so a repeat changes nothing. */
export function logDoses(runtime: Runtime, doseIds: readonly string[], status: LoggedStatus): DoseChange[] {
  return doseIds.flatMap((doseId) => {
    const dose = findDose(runtime, doseId);
    return dose && dose.status !== status ? [saveDoseEvent(runtime, dose, status)] : [];
  });
}

export function undoDoseChanges(runtime: Runtime, changes: readonly DoseChange[]): void {
  for (const { id, previous } of changes) {
    if (previous) saveRecord(runtime, 'doseEvent', previous);
    else deleteRecord(runtime, 'doseEvent', id);
  }
}

/** Logs an as-needed or extra dose as taken now. */
export function logUnscheduledDose(runtime: Runtime, medication: Medication): DoseChange {
  const now = getNow(runtime);
  const dose: Dose = {
    id: runtime.ports.idGenerator.createId(),
    medication,
    date: toCalendarDate(now),
    time: toClockTime(now),
    scheduledAt: now.toISOString(),
    status: 'taken',
    quantity: medication.perDose,
    dose: medication.dose,
    unit: medication.unit,
    isUnscheduled: true,
  };
  return saveDoseEvent(runtime, dose, 'taken');
}
