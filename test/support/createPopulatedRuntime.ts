import { setEntitlement } from '../../dev/scenarios/entitlement';
import { createDoseId } from '../../src/domain/medications/dose';
import { EVERY_WEEKDAY } from '../../src/domain/medications/medication';
import { DIALYSIS_SCHEDULE_ID } from '../../src/domain/reminders/dialysisSchedule';
import { SAMPLE_SCHEDULE_ID } from '../../src/domain/transplant/sample';
import { logDoses } from '../../src/services/medications/logDose.service';
import { saveListingChange, updateTransplant } from '../../src/services/transplant/listing.service';
import { createAppointmentFields } from './appointments';
import { createChecklistItem } from './createChecklistItem';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';

const THIS_MORNING = '2027-01-12T14:00:00.000Z';

export const TAKEN_DOSE_ID = createDoseId('amlodipine', '2027-01-11', '17:00');
export const DUE_DOSE_ID = createDoseId('amlodipine', '2027-01-12', '17:00');

function addLogs({ records }: TestRuntime) {
  records.save('fluidEntry', { id: 'drink', at: THIS_MORNING, ml: 150, source: 'app' });
  records.save('vitalReading', { id: 'reading', takenAt: THIS_MORNING, tempC: 38.2, symptoms: [] });
  records.save('targetWeight', { id: 'target', startsOn: '2027-01-01', weightKg: 71 });
  records.save('dialysisSession', {
    id: 'exchange',
    kind: 'pdManual',
    startAt: THIS_MORNING,
    solution: 'Nutrineal',
    fillMl: 2000,
    drainMl: 2200,
    ufMl: 200,
  });
  records.save('dialysisSession', {
    id: 'unfinished',
    kind: 'homeHd',
    startAt: '2027-01-11T15:00:00.000Z',
    accessSite: 'Left thigh',
    preWeightKg: 73,
    isUnfinished: true,
  });
  // A default is dated at the epoch, so 17:00 today is due.
  records.saveDefault('dialysisReminderSchedule', {
    id: DIALYSIS_SCHEDULE_ID,
    isEnabled: true,
    weekdays: EVERY_WEEKDAY,
    times: ['17:00'],
  });
  records.save('labTest', { id: 'zinc', name: 'Zinc', unit: 'mcg/dL', custom: true });
  records.save('labResult', {
    id: 'result',
    testId: 'zinc',
    drawnAt: '2027-01-05',
    value: 80,
    unit: 'mcg/dL',
  });
}

/** Amlodipine (low stock) and Sevelamer are due, Warfarin is paused, and Senna is taken as needed. */
function addMedications(runtime: TestRuntime) {
  const { records } = runtime;
  const daily = {
    form: 'tablet' as const,
    perDose: 1,
    times: ['17:00'],
    days: EVERY_WEEKDAY,
    active: true,
    appliesAfter: '2027-01-11T00:00',
    earlierVersions: [],
  };
  const stock = { onHand: 4, refillAt: 5, countedAt: THIS_MORNING };
  records.save('medication', {
    ...daily,
    ...stock,
    id: 'amlodipine',
    name: 'Amlodipine',
    dose: 5,
    unit: 'mg',
  });
  records.save('medication', { ...daily, id: 'sevelamer', name: 'Sevelamer' });
  records.save('medication', { ...daily, id: 'warfarin', name: 'Warfarin', active: false });
  records.save('medication', { ...daily, id: 'senna', name: 'Senna', times: [] });
  logDoses(runtime, [TAKEN_DOSE_ID], 'taken');
}

function addContactsAndAppointments({ records }: TestRuntime) {
  records.save('careContact', {
    id: 'nurse',
    role: 'dialysisNurse',
    name: 'Dana Okafor',
    phone: '2025550134',
  });
  records.save('careContact', { id: 'coordinator', role: 'transplantCoordinator', name: 'Alex Rivera' });
  records.save('appointment', { id: 'visit', ...createAppointmentFields() });
  records.save('appointment', {
    id: 'treatment',
    ...createAppointmentFields('2027-01-15T07:00', { type: 'treatment', title: 'Treatment' }),
    series: { id: 'series', weekdays: [5] },
  });
}

function addTransplant(runtime: TestRuntime) {
  const { records } = runtime;
  saveListingChange(runtime, { id: 'listed', status: 'active', statusChangedAt: '2025-03-04' });
  updateTransplant(runtime, { coordinatorId: 'coordinator' });
  [
    { id: 'ecg', title: 'ECG', order: 0, doneAt: '2026-09-09', validityMonths: 12 },
    { id: 'dental', title: 'Dental', order: 1, bookedOn: '2027-01-21' },
    { id: 'bloodType', title: 'Blood type', order: 2, doneAt: '2026-09-09' },
  ].forEach((fields) => records.save('checklistItem', createChecklistItem(fields)));
  records.save('bagItem', { id: 'charger', title: 'Charger', isPacked: false, order: 0 });
  records.save('praEntry', { id: 'pra', date: '2026-12-15', percent: 42, type: 'cPRA' });
  records.save('antibodySample', { id: 'sample', sentOn: '2026-12-15' });
  records.save('sampleSchedule', {
    id: SAMPLE_SCHEDULE_ID,
    intervalMonths: 1,
    firstDueOn: '2027-01-15',
    startsOn: '2027-01-12',
  });
  records.save('transplantEvent', { id: 'event', kind: 'infection', date: '2027-01-04' });
}

/** Returns a patient with a few records of each kind. Ids are fixed, so that a table can name them. */
export function createPopulatedRuntime({ entitlement = 'active', units }: TestRuntimeOptions = {}) {
  const runtime = createTestRuntime({ units });
  addLogs(runtime);
  addMedications(runtime);
  addContactsAndAppointments(runtime);
  addTransplant(runtime);
  setEntitlement(runtime.ports, entitlement);
  return runtime;
}
