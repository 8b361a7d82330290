import { screen } from '@testing-library/react-native';

import { MAX_ADDRESS_LENGTH } from '../../src/domain/careTeam/careContact';
import { MAX_UNIT_LENGTH } from '../../src/domain/labs/lab';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../src/domain/record';
import { createPopulatedRuntime } from '../support/createPopulatedRuntime';
import { getControl, renderVisit, type Visit } from '../support/navigation';
import { pressControl, typeText } from '../support/renderApp';
import { runSetup } from '../support/setup';
import { readStoredRecords } from '../support/storedRecords';

/** A joined emoji, a flag, Arabic, Devanagari, Korean and a decomposed accent. */
const UNICODE_TEXT = '👩‍👩‍👧🇯🇵 دواء दवा 약 e\u0301';
const OVERLONG_TEXT = 'a'.repeat(20_000);
const TOO_LONG_MESSAGE = /is too long\. Shorten it to [\d,]+ characters\.$/;

type TextForm = Visit & {
  /** The maximum length of each field, by label. */
  fields: Record<string, number>;
  /** Text that the form needs in other fields before it saves. */
  requiredText?: Record<string, string>;
};

const NOTE_FIELD = { steps: ['Add a note'], fields: { Notes: MAX_NOTE_LENGTH } };

const FORMS: TextForm[] = [
  { route: 'DialysisForm', params: { sessionId: 'exchange' }, ...NOTE_FIELD },
  { route: 'VitalsForm', requiredText: { Pulse: '72' }, ...NOTE_FIELD },
  { route: 'LabDraw', requiredText: { Potassium: '4.2' }, ...NOTE_FIELD },
  { route: 'LabResult', params: { resultId: 'result' }, ...NOTE_FIELD },
  { route: 'PraEntry', params: { entryId: 'pra' }, ...NOTE_FIELD },
  { route: 'TransplantEvent', params: { eventId: 'event' }, ...NOTE_FIELD },
  {
    route: 'DialysisForm',
    params: { sessionId: 'exchange' },
    fields: { 'Solution name': MAX_NAME_LENGTH },
  },
  {
    route: 'DialysisForm',
    params: { sessionId: 'unfinished' },
    fields: { 'Access site name': MAX_NAME_LENGTH },
  },
  { route: 'VitalsForm', steps: ['More symptoms'], fields: { 'Something else': MAX_NAME_LENGTH } },
  {
    route: 'LabTest',
    params: { testId: 'zinc' },
    fields: { 'Test name': MAX_NAME_LENGTH, Unit: MAX_UNIT_LENGTH },
  },
  {
    route: 'MedicationForm',
    params: { medId: 'amlodipine' },
    steps: ['Other unit'],
    requiredText: { 'Unit name': 'drops' },
    fields: { Name: MAX_NAME_LENGTH, 'Unit name': MAX_NAME_LENGTH, Note: MAX_NOTE_LENGTH },
  },
  { route: 'AppointmentForm', fields: { Title: MAX_NAME_LENGTH, Location: MAX_ADDRESS_LENGTH } },
  {
    route: 'CareContactForm',
    params: { contactId: 'nurse' },
    fields: { Name: MAX_NAME_LENGTH, Address: MAX_ADDRESS_LENGTH },
  },
  {
    route: 'ListingChangeForm',
    steps: ['On hold', 'Add a note'],
    fields: {
      'Reason for the hold': MAX_NOTE_LENGTH,
      'What would lift it': MAX_NOTE_LENGTH,
      Notes: MAX_NOTE_LENGTH,
    },
  },
  { route: 'TransplantCenterForm', fields: { 'Center name': MAX_NAME_LENGTH, Address: MAX_ADDRESS_LENGTH } },
  { route: 'MedicalDetailsForm', fields: { Allergies: MAX_NOTE_LENGTH } },
  {
    route: 'ChecklistItemForm',
    params: { itemId: 'dental' },
    steps: ['Add a note'],
    fields: { Name: MAX_NAME_LENGTH, Notes: MAX_NOTE_LENGTH },
  },
  { route: 'BagItem', fields: { 'What to bring': MAX_NAME_LENGTH } },
  { route: 'ProfileForm', fields: { Name: MAX_NAME_LENGTH } },
];

const FIELD_CASES = FORMS.flatMap((form) =>
  Object.entries(form.fields).map(([label, maxLength]) => ({ route: form.route, label, maxLength, form })),
);

async function openForm(form: TextForm) {
  const runtime = await renderVisit(createPopulatedRuntime(), form);
  for (const [label, text] of Object.entries(form.requiredText ?? {})) await typeText(label, text);
  return runtime;
}

function expectRefusedAndKept(label: string) {
  expect(screen.getByText(TOO_LONG_MESSAGE)).toBeOnTheScreen();
  expect(getControl(label).props.value).toHaveLength(OVERLONG_TEXT.length);
  // A phone applies `maxLength` by cutting pasted text, with no message.
  expect(getControl(label).props.maxLength).toBeUndefined();
}

describe.each(FIELD_CASES)('$label on $route', ({ label, maxLength, form }) => {
  it('saves emoji and non-Latin text of the maximum length unchanged', async () => {
    const text = UNICODE_TEXT.padEnd(maxLength, '透');
    const runtime = await openForm(form);
    await typeText(label, text);
    await pressControl('Save');
    expect(Object.values(readStoredRecords(runtime)).some((json) => json.includes(`"${text}"`))).toBe(true);
  });

  it('refuses 20,000 characters with a message and keeps them', async () => {
    await openForm(form);
    await typeText(label, OVERLONG_TEXT);
    await pressControl('Save');
    expectRefusedAndKept(label);
  });
});

it('refuses a name of 20,000 characters in setup with a message and keeps it', async () => {
  await runSetup({ stopStep: 'name' });
  await typeText('Name', OVERLONG_TEXT);
  await pressControl('Continue');
  expectRefusedAndKept('Name');
});

it('refuses 20,000 characters at Add symptom with a message and keeps them', async () => {
  await renderVisit(createPopulatedRuntime(), { route: 'VitalsForm', steps: ['More symptoms'] });
  await typeText('Something else', OVERLONG_TEXT);
  await pressControl('Add symptom');
  expectRefusedAndKept('Something else');
});

it.each(['Server address', 'User name', 'App password'])(
  'refuses 20,000 characters in the sync account field %s with a message and keeps them',
  async (label) => {
    await renderVisit(createPopulatedRuntime(), { route: 'SyncJoin' });
    await typeText(label, OVERLONG_TEXT);
    await pressControl('Connect');
    expectRefusedAndKept(label);
  },
);
