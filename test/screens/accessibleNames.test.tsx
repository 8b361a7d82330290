import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';

import type { RouteName, RouteParams } from '../../src/contexts/navigator';
import { ROUTES } from '../../src/navigation/routes';
import { createPopulatedRuntime, DUE_DOSE_ID } from '../support/createPopulatedRuntime';
import { createTestRuntime } from '../support/createTestRuntime';
import { getCurrentRouteName, renderVisit, type Visit } from '../support/navigation';
import { runSetup } from '../support/setup';

type Element = typeof screen.root;

type RequiredParams = {
  [Name in RouteName as Record<string, never> extends RouteParams[Name] ? never : Name]: RouteParams[Name];
};

/** Every registered route is visited. One with required parameters is a type error until it is listed here. */
const PARAMS_BY_ROUTE: RequiredParams = {
  Appointment: { appointmentId: 'treatment' },
  CareContact: { contactId: 'nurse' },
  ChecklistBooking: { itemId: 'dental' },
  ChecklistCompletion: { itemId: 'ecg' },
  ChecklistItem: { itemId: 'ecg' },
  DialysisSession: { sessionId: 'unfinished' },
  Dose: { doseId: DUE_DOSE_ID },
  DoseDay: { date: '2027-01-11' },
  HandOffFailed: { kind: 'call', value: '2025550134' },
  LabDetail: { testId: 'zinc' },
  LabInfo: { testId: 'potassium' },
  LabResult: { resultId: 'result' },
  LabTest: { testId: 'zinc' },
  LabTestPicker: { listedIds: '' },
  LicenseText: { name: 'react' },
  Medication: { medId: 'amlodipine' },
  MedicationHistory: { medId: 'amlodipine' },
  PillCount: { medId: 'amlodipine', mode: 'refill' },
  VisitSummary: { start: '2027-01-01', end: '2027-01-12', sectionList: 'fluid' },
  VitalsAlert: { readingId: 'reading' },
};

const ROUTE_VISITS = Object.keys(ROUTES).map(
  (route) => ({ route, params: PARAMS_BY_ROUTE[route as keyof RequiredParams] }) as Visit,
);

/** The controls that a screen shows only after a press. */
const EXPANDED_VISITS: Visit[] = [
  { route: 'Meds', steps: ['My meds'] },
  { route: 'Meds', steps: ['History', 'Custom'] },
  { route: 'MedicationForm', steps: ['Other unit', 'Some days'] },
  { route: 'DialysisForm', steps: ['Cycler', 'Add a note'] },
  { route: 'DialysisForm', steps: ['Home HD'] },
  { route: 'VitalsForm', steps: ['Itching', 'More symptoms'] },
  { route: 'AppointmentForm', steps: ['Repeat every week'] },
];

const EMPTY_ROUTES = ['Home', 'Dialysis', 'Vitals', 'Labs', 'Meds', 'Transplant', 'Checklist'] as const;

function isTextInput({ type }: Element) {
  return String(type) === 'TextInput';
}

/** `Pressable` gives its host view `onClick`, and `Text` keeps `onPress`. */
function isPressable({ type, props }: Element) {
  return typeof type === 'string' && (props.onClick ?? props.onPress) !== undefined;
}

/** Describes each control that a screen reader reaches and that has no role or no name. */
function listControlProblems() {
  const controls = screen.root
    .findAll((element) => isTextInput(element) || isPressable(element))
    .filter((control) => control.props.accessible !== false && !isHiddenFromAccessibility(control));

  return controls.flatMap((control) => {
    const { props } = control;
    const name: string | undefined = props['aria-label'] ?? props.accessibilityLabel;
    const role: string | undefined = isTextInput(control)
      ? 'textbox'
      : (props.role ?? props.accessibilityRole);
    if (!role) return [`"${name}" has no role`];
    return name?.trim() && !name.includes('undefined') ? [] : [`A ${role} has no name`];
  });
}

function expectAccessibleScreen() {
  expect(listControlProblems()).toEqual([]);
  expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
}

describe('has a heading, and a role and a name on every control', () => {
  it.each(ROUTE_VISITS)('$route', async (visit) => {
    await renderVisit(createPopulatedRuntime(), visit);
    expect(getCurrentRouteName()).toBe(visit.route);
    expect(screen.queryByText('This is no longer here')).toBeNull();
    expectAccessibleScreen();
  });

  it.each(EXPANDED_VISITS)('$route after pressing $steps', async (visit) => {
    await renderVisit(createPopulatedRuntime(), visit);
    expectAccessibleScreen();
  });

  it.each(EMPTY_ROUTES)('%s with no records', async (route) => {
    await renderVisit(createTestRuntime(), { route });
    expectAccessibleScreen();
  });

  it.each(['welcome', 'name', 'modality', 'units', 'fluidLimit', 'sync', 'disclaimer'] as const)(
    'the %s step of setup',
    async (stopStep) => {
      await runSetup({ stopStep });
      expectAccessibleScreen();
    },
  );
});

it('reports a control with no name or no role', () => {
  render(
    <View>
      <Pressable role="button" onPress={jest.fn()} />
      <Pressable aria-label="Save" onPress={jest.fn()} />
      <TextInput />
    </View>,
  );
  expect(listControlProblems()).toEqual([
    'A button has no name',
    '"Save" has no role',
    'A textbox has no name',
  ]);
});
