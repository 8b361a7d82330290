import type { Medication } from '../../domain/medications/medication';
import { compareStrings } from '../../lib/collections';
import type { Runtime } from '../runtime';

/** Ordered by name. Includes paused and stopped medications. */
export function listMedications(runtime: Runtime): Medication[] {
  return runtime.records
    .list('medication')
    .sort((left, right) => compareStrings(left.name.toLowerCase(), right.name.toLowerCase()));
}

export function listActiveMedications(runtime: Runtime): Medication[] {
  return listMedications(runtime).filter(({ active }) => active);
}
