import type { ReadingDraft } from '../../src/domain/vitals/reading';
import { saveRecord } from '../../src/services/records.service';
import type { Runtime } from '../../src/services/runtime';

/** Saves a vital reading. `localTime` is in the test's time zone, such as `2027-01-11T07:00`. */
export function saveReading(runtime: Runtime, localTime: string, values: Partial<ReadingDraft>) {
  return saveRecord(runtime, 'vitalReading', {
    symptoms: [],
    ...values,
    takenAt: new Date(localTime).toISOString(),
  });
}
