import { summarizePra, type PraEntry, type PraSummary } from '../../domain/transplant/pra';
import type { Runtime } from '../runtime';

/** Returns every result, newest first. The chart and the peak need them all, and a year adds only a few. */
export function listPraEntries(runtime: Runtime): PraEntry[] {
  return runtime.records.list('praEntry', { order: 'newestFirst' });
}

/** Returns `undefined` when there is no result. */
export function getPraSummary(runtime: Runtime): PraSummary | undefined {
  return summarizePra(listPraEntries(runtime));
}
