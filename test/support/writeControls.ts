import type { ListingStatus } from '../../src/domain/transplant/listing';
import { DUE_DOSE_ID, TAKEN_DOSE_ID } from './createPopulatedRuntime';
import type { TestRuntime } from './createTestRuntime';
import type { Visit } from './navigation';

type Name = string | RegExp;

export type ScreenControls = Visit & {
  /** Starts from a patient with no records instead of `createPopulatedRuntime`. */
  isEmpty?: boolean;
  arrange?(runtime: TestRuntime): void;
  /** The controls that create, edit or delete when pressed. */
  controls?: Name[];
  /** The row that has a delete action. */
  row?: Name;
};

function withListingStatus(status: ListingStatus) {
  return ({ records }: TestRuntime) =>
    records.save('listingChange', { id: 'latest', status, statusChangedAt: '2027-01-04', sequence: 9 });
}

function startSessionToday({ records }: TestRuntime) {
  const session = records.get('dialysisSession', 'unfinished')!;
  records.save('dialysisSession', { ...session, startAt: '2027-01-12T20:00:00.000Z' });
}

function addLapseSinceCount({ records }: TestRuntime) {
  const startedAt = '2027-01-11T05:00:00.000Z';
  const medication = records.get('medication', 'sevelamer')!;
  records.save('medication', { ...medication, onHand: 90, countedAt: '2027-01-10T15:00:00.000Z' });
  records.save('lapsedPeriod', { id: startedAt, startedAt, endedAt: '2027-01-12T05:00:00.000Z' });
}

const HOME_AND_LOGS: ScreenControls[] = [
  {
    route: 'Home',
    controls: [
      'Add 50 mL',
      'Add 100 mL',
      'Add 250 mL',
      'Custom amount',
      'Log dialysis',
      'Log vitals',
      'Log it',
      'Mark taken, Amlodipine',
    ],
  },
  { route: 'Home', arrange: startSessionToday, controls: ['Finish session'] },
  { route: 'Home', isEmpty: true, controls: [/^Add your medications/, /^No appointments/, /^No sessions/] },
  { route: 'FluidLog', controls: ['Add a drink', '9:00 AM, 150 mL'], row: '9:00 AM, 150 mL' },
  { route: 'FluidLog', isEmpty: true, controls: ['Add a drink'] },
  { route: 'FluidEntry', params: { entryId: 'drink' }, controls: ['Save', 'Delete'] },
  { route: 'Dialysis', controls: ['Log dialysis'], row: /UF \+200 mL$/ },
  { route: 'Dialysis', isEmpty: true, controls: ['Log dialysis'] },
  {
    route: 'DialysisSession',
    params: { sessionId: 'unfinished' },
    controls: ['Edit session', 'Finish session', 'Delete'],
  },
  {
    route: 'DialysisForm',
    params: { sessionId: 'unfinished' },
    controls: ['Save', 'Finish later', 'Delete'],
  },
  { route: 'DialysisReminders', controls: ['Edit days and times'] },
  { route: 'DialysisReminders', isEmpty: true, controls: ['Set reminders'] },
  { route: 'DialysisSchedule', controls: ['Save', 'Delete'] },
  { route: 'Vitals', controls: ['Log vitals'] },
  { route: 'Vitals', isEmpty: true, controls: ['Log vitals'] },
  { route: 'VitalReadings', controls: ['Log vitals', /38.2 °C/], row: /38.2 °C/ },
  { route: 'VitalsForm', params: { readingId: 'reading' }, controls: ['Save', 'Delete'] },
  { route: 'TargetWeights', controls: ['Set target weight', /^71.0 kg/], row: /^71.0 kg/ },
  { route: 'TargetWeightForm', params: { targetId: 'target' }, controls: ['Save', 'Delete'] },
  { route: 'Labs', controls: ['Add results'] },
  { route: 'Labs', isEmpty: true, controls: ['Add results'] },
  {
    route: 'LabDetail',
    params: { testId: 'zinc' },
    controls: ['Add Zinc result', /^Unit and range/, /^Delete this test/, /^Jan 5, 2027/],
    row: /^Jan 5, 2027/,
  },
  { route: 'LabResult', params: { resultId: 'result' }, controls: ['Save', 'Delete'] },
  { route: 'LabTest', params: { testId: 'zinc' }, controls: ['Save'] },
  { route: 'LabDraw', steps: ['Add another test'], controls: ['Create your own test'] },
];

const MEDICATIONS: ScreenControls[] = [
  {
    route: 'Meds',
    controls: [
      'Add medication',
      'Taken, Amlodipine',
      'Skip, Amlodipine',
      'Mark all 2 taken',
      'Log a dose, Senna',
      'Refill, Amlodipine',
    ],
  },
  { route: 'Meds', arrange: addLapseSinceCount, controls: ['Recount, Sevelamer'] },
  { route: 'Meds', steps: ['My meds'], row: /^Sevelamer/ },
  { route: 'Meds', isEmpty: true, controls: ['Add medication'] },
  {
    route: 'Medication',
    params: { medId: 'amlodipine' },
    controls: ['Edit medication', 'Refill', 'Recount', /^Log a dose/, 'Pause', 'Stop', 'Delete'],
  },
  { route: 'Medication', params: { medId: 'warfarin' }, controls: ['Resume'] },
  { route: 'Dose', params: { doseId: DUE_DOSE_ID }, controls: ['Mark taken', 'Mark skipped'] },
  { route: 'Dose', params: { doseId: TAKEN_DOSE_ID }, controls: ['Clear this entry'] },
  { route: 'PillCount', params: { medId: 'amlodipine', mode: 'refill' }, controls: ['Save'] },
];

const APPOINTMENTS_AND_CONTACTS: ScreenControls[] = [
  { route: 'Appointments', controls: ['Add appointment'], row: /^Kidney clinic/ },
  {
    route: 'Appointment',
    params: { appointmentId: 'visit' },
    controls: ['Edit appointment', 'Delete appointment'],
  },
  {
    route: 'Appointment',
    params: { appointmentId: 'treatment' },
    controls: ['Delete this one', 'Delete this and following'],
  },
  { route: 'CareTeam', controls: ['Add contact'], row: /^Dana Okafor/ },
  {
    route: 'CareContact',
    params: { contactId: 'coordinator' },
    controls: ['Edit contact', 'Add phone, e-mail or address', /^Change coordinator/, 'Delete contact'],
  },
  { route: 'CoordinatorPicker', controls: ['New contact'] },
];

const TRANSPLANT: ScreenControls[] = [
  { route: 'Transplant', controls: ['Set your waiting-time date', 'Mark sent'] },
  {
    route: 'Transplant',
    isEmpty: true,
    controls: ['Start my evaluation', 'I’m already on the list', /^Add your coordinator/],
  },
  {
    route: 'Transplant',
    arrange: withListingStatus('removed'),
    controls: ['Change status', 'Stop sample and expiry reminders'],
  },
  { route: 'ListingEnd', arrange: withListingStatus('transplanted'), controls: [/^Fluid limit/] },
  {
    route: 'HoldFollowUp',
    arrange: withListingStatus('onHold'),
    controls: ['The hold was lifted', 'Remind me in 2 weeks', 'Edit hold'],
  },
  {
    route: 'Listing',
    controls: [
      'Change status',
      /^Set your waiting-time date/,
      'Active on the list, Mar 4, 2025',
      /^Transplant center/,
      /^Blood type and allergies/,
    ],
    row: 'Active on the list, Mar 4, 2025',
  },
  { route: 'ListingChangeForm', params: { changeId: 'listed' }, controls: ['Save', 'Delete'] },
  { route: 'WaitingTimeForm', controls: ['Save'] },
  { route: 'TransplantCenterForm', controls: ['Save'] },
  { route: 'MedicalDetailsForm', controls: ['Save'] },
  {
    route: 'TransplantCall',
    controls: [
      'Edit transplant center',
      'Add number',
      'Add address',
      'Edit blood type and allergies',
      'Charger, packed',
      'Charger',
      'Add to the bag',
    ],
    row: 'Charger',
  },
  { route: 'TransplantCall', isEmpty: true, controls: ['Use the starter list'] },
  { route: 'BagItem', params: { itemId: 'charger' }, controls: ['Save', 'Delete'] },
  { route: 'TransplantEvents', controls: ['Add an update', /^Mark told/], row: /^Infection/ },
  { route: 'TransplantEvent', params: { eventId: 'event' }, controls: ['Save', 'Delete'] },
  { route: 'PraHistory', controls: ['Add PRA result', /^Dec 15, 2026/], row: /^Dec 15, 2026/ },
  { route: 'PraEntry', params: { entryId: 'pra' }, controls: ['Save', 'Delete'] },
  {
    route: 'Samples',
    controls: ['Add a date sent', /^Sample reminder/, 'Dec 15, 2026'],
    row: 'Dec 15, 2026',
  },
  { route: 'Samples', isEmpty: true, controls: ['Set a reminder'] },
  { route: 'Sample', params: { sampleId: 'sample' }, controls: ['Save', 'Delete'] },
  { route: 'SampleSchedule', controls: ['Save', 'Delete'] },
];

const CHECKLIST: ScreenControls[] = [
  {
    route: 'Checklist',
    controls: ['Add an item', 'Dental, done', 'Reorder items', /^Add standard items/],
    row: /^ECG, Good until/,
  },
  { route: 'Checklist', isEmpty: true, controls: ['Use the standard list', 'Add my own'] },
  {
    route: 'ChecklistItem',
    params: { itemId: 'ecg' },
    controls: [
      'Edit item',
      'Renew',
      'The center has the result',
      /^Next one booked/,
      /^Book as an appointment/,
      /^Good for/,
      'Not needed',
      /^Sep 9, 2026/,
      'Delete item',
    ],
    row: /^Sep 9, 2026/,
  },
  {
    route: 'ChecklistItem',
    params: { itemId: 'dental' },
    controls: ['Mark done today', 'Done on another day'],
  },
  { route: 'ChecklistItem', params: { itemId: 'bloodType' }, controls: ['Change the date'] },
  { route: 'ChecklistOrder', controls: ['Move Dental up', 'Move Dental down'] },
  { route: 'ChecklistItemForm', controls: ['Save'] },
  {
    route: 'ChecklistCompletion',
    params: { itemId: 'ecg', date: '2026-09-09' },
    controls: ['Save', 'Delete'],
  },
  { route: 'ChecklistBooking', params: { itemId: 'dental' }, controls: ['Save', 'Delete'] },
];

const SETTINGS: ScreenControls[] = [
  { route: 'More', controls: ['Edit profile'] },
  { route: 'Settings', controls: [/^Name, /, /^Dialysis, /, /^Units, /, /^Fluid limit, /, /^Restore data/] },
  { route: 'ProfileForm', controls: ['Save'] },
  { route: 'UnitsForm', controls: ['Save'] },
  { route: 'FluidLimitForm', controls: ['Save'] },
];

/** Every create, edit and delete control, by the screen that shows it. */
export const WRITE_CONTROLS = [
  ...HOME_AND_LOGS,
  ...MEDICATIONS,
  ...APPOINTMENTS_AND_CONTACTS,
  ...TRANSPLANT,
  ...CHECKLIST,
  ...SETTINGS,
];
