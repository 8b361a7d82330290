import { createDoseId, type LoggedStatus } from '../../src/domain/medications/dose';
import { EVERY_WEEKDAY } from '../../src/domain/medications/medication';
import { toLocalDate } from '../../src/lib/dates';
import { listDoses } from '../../src/services/medications/dose.service';
import { addMedication, type MedicationDetails } from '../../src/services/medications/editMedication.service';
import { logDoses } from '../../src/services/medications/logDose.service';
import { getStock } from '../../src/services/medications/stock.service';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';

/** A Tuesday. */
export const TEST_DATE = '2027-01-12';

type MedicationFields = Partial<MedicationDetails> & { onHand?: number };

/** Adds one 5 mg tablet of Amlodipine, daily at 08:00, unless `fields` differ. */
export function addTestMedication(runtime: TestRuntime, { onHand, ...fields }: MedicationFields = {}) {
  const defaults = {
    name: 'Amlodipine',
    dose: 5,
    unit: 'mg',
    perDose: 1,
    times: ['08:00'],
    days: EVERY_WEEKDAY,
  };
  return addMedication(runtime, { ...defaults, form: 'tablet', ...fields }, onHand);
}

/** Starts at 07:00 on `TEST_DATE` with a subscription and one medication. */
export function setUpMedication(fields: MedicationFields = {}, options: TestRuntimeOptions = {}) {
  const runtime = createTestRuntime({
    now: `${TEST_DATE}T07:00:00-05:00`,
    entitlement: 'active',
    ...options,
  });
  const medId = addTestMedication(runtime, fields).id;
  return {
    runtime,
    medId,
    setTime: (time: string, date = TEST_DATE) => runtime.ports.clock.setNow(toLocalDate(date, time)),
    logDose: (time = '08:00', date = TEST_DATE, status: LoggedStatus = 'taken') =>
      logDoses(runtime, [createDoseId(medId, date, time)], status),
    listDay: (date = TEST_DATE) => listDoses(runtime, { start: date, end: date }),
    readStock: () => getStock(runtime, runtime.records.get('medication', medId)!),
  };
}
