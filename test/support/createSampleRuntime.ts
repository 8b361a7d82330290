import { loadScenario } from '../../dev/scenarios';
import { updateProfile } from '../../src/services/profile.service';
import { createTestRuntime } from './createTestRuntime';

/** Returns a short history that has a record of every collection. */
export function createSampleRuntime() {
  const runtime = createTestRuntime({ scenario: 'fresh-install' });
  const { records } = runtime;
  loadScenario(runtime.ports, { modality: 'pdManual', dayCount: 2 });
  updateProfile(runtime, { fluidLimitMl: 1200, allergies: 'Penicillin, "rash"\nLatex' });
  records.save('lapsedPeriod', {
    id: '2026-03-01T00:00:00.000Z',
    startedAt: '2026-03-01T00:00:00.000Z',
    endedAt: '2026-03-05T00:00:00.000Z',
  });
  records.save('transplantEvent', {
    id: 'transfusion',
    kind: 'transfusion',
    date: '2026-12-01',
    note: 'Two units',
  });
  records.save('labResult', {
    id: 'potassium-result',
    testId: 'potassium',
    drawnAt: '2027-01-05',
    value: 5.8,
    unit: 'mEq/L',
  });
  records.save('praEntry', { id: 'zero-pra', date: '2025-01-15', percent: 0, type: 'cPRA' });
  records.save('dialysisSession', {
    id: 'negative-uf',
    kind: 'pdManual',
    startAt: '2027-01-09T13:00:00.000Z',
    fillMl: 2000,
    drainMl: 1850,
    ufMl: -150,
  });
  const medication = records.list('medication')[0]!;
  records.save('archivedRegimen', {
    ...medication,
    id: `2026-12-01T09:00@${medication.id}`,
    medId: medication.id,
    appliesAfter: '2026-12-01T09:00',
    perDose: 0.5,
  });
  records.save('medication', {
    ...medication,
    id: 'inactive',
    name: 'Warfarin',
    active: false,
  });
  return runtime;
}
