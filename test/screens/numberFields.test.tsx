import { screen } from '@testing-library/react-native';

import { createPopulatedRuntime } from '../support/createPopulatedRuntime';
import { getCurrentRouteName, renderVisit, type Visit } from '../support/navigation';
import { pressControl, typeText } from '../support/renderApp';

const OUT_OF_RANGE_TEXT = '999999999';
const RANGE_MESSAGE = /must be between\s(?<min>[-−]?[\d,.]*\d)\sand\s(?<max>[\d,.]*\d)/;
const EXCHANGE_LABELS = ['Fill volume', 'Drain volume'];

type Bound = 'min' | 'max';

type NumberForm = Visit & {
  labels: string[];
  /** The form converts the typed values, so it also runs in imperial units. */
  hasUnits?: boolean;
};

const FORMS: NumberForm[] = [
  { route: 'FluidEntry', labels: ['Amount'], hasUnits: true },
  { route: 'FluidLimitForm', labels: ['Daily limit'], hasUnits: true },
  {
    route: 'VitalsForm',
    labels: ['Systolic', 'Diastolic', 'Pulse', 'Weight', 'Temperature'],
    hasUnits: true,
  },
  { route: 'TargetWeightForm', labels: ['Target weight'], hasUnits: true },
  { route: 'DialysisForm', labels: EXCHANGE_LABELS },
  {
    route: 'DialysisForm',
    steps: ['Cycler'],
    labels: ['Total UF', 'Initial drain', 'Total volume', 'Cycles'],
  },
  {
    route: 'DialysisForm',
    steps: ['Home HD'],
    labels: ['Weight before', 'Weight after', 'UF removed'],
    hasUnits: true,
  },
  { route: 'LabDraw', labels: ['Potassium', 'PTH'] },
  { route: 'LabResult', params: { resultId: 'result' }, labels: ['Zinc'] },
  { route: 'LabTest', params: { testId: 'zinc' }, labels: ['Low limit', 'High limit'] },
  {
    route: 'MedicationForm',
    params: { medId: 'amlodipine' },
    steps: ['Every few weeks'],
    labels: ['Dose', 'Pills per dose', 'Weeks between doses', 'Pills on hand', 'Refill threshold'],
  },
  { route: 'PillCount', params: { medId: 'amlodipine', mode: 'refill' }, labels: ['Pills added'] },
  { route: 'PillCount', params: { medId: 'amlodipine', mode: 'recount' }, labels: ['Pills on hand'] },
  { route: 'PraEntry', labels: ['PRA percent'] },
  { route: 'ChecklistItemForm', params: { itemId: 'ecg' }, labels: ['Good for'] },
];

const FORM_CASES = FORMS.flatMap((form) =>
  (form.hasUnits ? (['metric', 'imperial'] as const) : (['metric'] as const)).map((units) => ({
    form,
    units,
  })),
);

/** Reads each field's bounds from its out-of-range message, then saves the bound that `selectBound` names. */
async function saveAtBounds(labels: string[], selectBound: (label: string) => Bound) {
  for (const label of labels) await typeText(label, OUT_OF_RANGE_TEXT);
  await pressControl('Save');
  const messages: string[] = screen.getAllByText(RANGE_MESSAGE).map(({ props }) => props.children);
  for (const [index, label] of labels.entries()) {
    const bounds = RANGE_MESSAGE.exec(messages[index]!)!.groups!;
    await typeText(label, bounds[selectBound(label)]!.replaceAll(',', ''));
  }
  await pressControl('Save');
}

/** A value that passes the form and fails the record's schema leaves the form open with this error. */
function expectSaved(route: Visit['route']) {
  expect(screen.queryByText(/^That was not saved/)).not.toBeOnTheScreen();
  expect(getCurrentRouteName()).not.toBe(route);
}

describe.each(FORM_CASES)('$form.route in $units units: $form.labels', ({ form, units }) => {
  it.each<Bound>(['min', 'max'])('saves each field at its stated %s', async (bound) => {
    await renderVisit(createPopulatedRuntime({ units }), form);
    await saveAtBounds(form.labels, () => bound);
    expectSaved(form.route);
  });
});

it.each(EXCHANGE_LABELS)(
  'saves the derived UF with %s at its max and the other at its min',
  async (maxLabel) => {
    await renderVisit(createPopulatedRuntime(), { route: 'DialysisForm' });
    await saveAtBounds(EXCHANGE_LABELS, (label) => (label === maxLabel ? 'max' : 'min'));
    expectSaved('DialysisForm');
  },
);
