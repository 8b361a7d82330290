import { fireEvent, screen } from '@testing-library/react-native';

import { OVERLAY_ROUTES } from '../../src/navigation/routeLists';
import { createPopulatedRuntime } from '../support/createPopulatedRuntime';
import { createTestRuntime, type TestRuntime } from '../support/createTestRuntime';
import { getControl, getCurrentRouteName, renderVisit } from '../support/navigation';
import { advanceTimers, deleteRow, pressControl, renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedRecords';
import { WRITE_CONTROLS, type ScreenControls } from '../support/writeControls';

const LOCKED_HINT = 'Locked. Opens subscription plans.';

function renderLapsedVisit(visit: ScreenControls) {
  const createRuntime = visit.isEmpty ? createTestRuntime : createPopulatedRuntime;
  const runtime = createRuntime({ entitlement: 'lapsed' });
  visit.arrange?.(runtime);
  return renderVisit(runtime, visit);
}

async function expectPaywallAndNoWrite(runtime: TestRuntime, runAction: () => unknown) {
  const recordsBefore = readStoredRecords(runtime);
  await runAction();
  await advanceTimers();
  expect(getCurrentRouteName()).toBe('Paywall');
  expect(readStoredRecords(runtime)).toEqual(recordsBefore);
}

describe('while lapsed, the Paywall opens and no record is written', () => {
  const controlCases = WRITE_CONTROLS.flatMap((visit) =>
    (visit.controls ?? []).map(
      (name) => [name, `${visit.isEmpty ? 'empty ' : ''}${visit.route}`, visit] as const,
    ),
  );
  const rowCases = WRITE_CONTROLS.flatMap((visit) =>
    visit.row ? [[visit.route, visit.row, visit] as const] : [],
  );
  const sheetPaths = OVERLAY_ROUTES.flatMap(({ presentation, path }) =>
    presentation === 'sheet' && path ? [path] : [],
  );

  it.each(controlCases)('from the locked control %s on %s', async (name, _screenName, visit) => {
    const runtime = await renderLapsedVisit(visit);
    const control = getControl(name);
    expect(control).toHaveProp('accessibilityHint', LOCKED_HINT);
    await expectPaywallAndNoWrite(runtime, () => fireEvent.press(control));
  });

  it.each(rowCases)('from the delete action of a row on %s', async (_route, name, visit) => {
    const runtime = await renderLapsedVisit(visit);
    await expectPaywallAndNoWrite(runtime, () => deleteRow(name));
  });

  it('from the Delete button that a swipe reveals', async () => {
    const runtime = await renderLapsedVisit({ route: 'FluidLog' });
    const button = screen.getByLabelText('Delete', { includeHiddenElements: true });
    await expectPaywallAndNoWrite(runtime, () => fireEvent.press(button));
  });

  it('from a contact in the coordinator picker', async () => {
    const runtime = await renderLapsedVisit({ route: 'CoordinatorPicker' });
    await expectPaywallAndNoWrite(runtime, () => pressControl('Dana Okafor', 'radio'));
  });

  it.each(sheetPaths)('from Save in the sheet that /%s opens', async (path) => {
    const runtime = await renderApp({ entitlement: 'lapsed', link: `/${path}` });
    await expectPaywallAndNoWrite(runtime, () => pressControl('Save'));
  });
});

describe('while lapsed, the patient can still', () => {
  it.each([
    ['Dialysis', /UF \+200 mL$/, 'DialysisSession'],
    ['Vitals', 'Readings', 'VitalReadings'],
    ['Labs', /^Zinc/, 'LabDetail'],
    ['Appointments', /^Kidney clinic/, 'Appointment'],
    ['CareTeam', /^Dana Okafor/, 'CareContact'],
    ['Checklist', /^ECG, Good until/, 'ChecklistItem'],
    ['Reports', 'Caregiver snapshot', 'CaregiverSnapshot'],
    ['VisitSummaryOptions', 'Preview', 'VisitSummary'],
    ['Settings', /^Export data/, 'ExportData'],
    ['Settings', /^Erase all data/, 'EraseData'],
    ['SyncSettings', 'Set up sync', 'SyncJoin'],
  ] as const)('go from %s through %s to %s', async (route, name, expectedRoute) => {
    await renderLapsedVisit({ route, steps: [name] });
    expect(getCurrentRouteName()).toBe(expectedRoute);
  });

  it.each([
    ['Reminders', 'Show details in reminders'],
    ['DialysisReminders', 'Remind me'],
    ['HealthSettings', 'Water'],
  ] as const)('change the switch on %s named %s', async (route, name) => {
    await renderLapsedVisit({ route });
    const wasOn = screen.queryByRole('switch', { name, checked: true }) !== null;
    await pressControl(name, 'switch');
    expect(screen.getByRole('switch', { name, checked: !wasOn })).toBeOnTheScreen();
  });

  it('call a contact', async () => {
    const { ports } = await renderLapsedVisit({ route: 'CareTeam', steps: ['Call Dana Okafor'] });
    expect(ports.linkOpener.openedUrls).toEqual(['tel:2025550134']);
  });

  it('snooze a dose', async () => {
    await renderLapsedVisit({ route: 'Meds', steps: ['Snooze, Amlodipine'] });
    expect(screen.getByText('Snoozed until 5:30 PM')).toBeOnTheScreen();
  });

  it('restore into an app with no records', async () => {
    await renderLapsedVisit({ route: 'Settings', isEmpty: true, steps: [/^Restore data/] });
    expect(getCurrentRouteName()).toBe('RestoreData');
  });
});
