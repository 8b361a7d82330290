import { screen } from '@testing-library/react-native';

import { saveLabDraw } from '../../src/services/labs/labDraw.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { deleteRow, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

const TEN_RESULTS = {
  Potassium: '4.8',
  Sodium: '138',
  Bicarbonate: '24',
  'BUN (urea)': '60',
  Creatinine: '9.1',
  Calcium: '9',
  Phosphorus: '5.1',
  PTH: '320',
  Hemoglobin: '10.8',
  Albumin: '3.9',
};

function renderPhosphate(link = '/labs/test/phosphate') {
  const runtime = createTestRuntime();
  const phosphate = { testId: 'phosphate', unit: 'mg/dL' };
  saveLabDraw(runtime, { drawnAt: '2026-12-08', entries: [{ ...phosphate, value: 4.9 }] });
  saveLabDraw(runtime, { drawnAt: '2027-01-05', entries: [{ ...phosphate, value: 5.8 }] });
  return renderApp({ runtime, link });
}

function renderCustomTest() {
  const runtime = createTestRuntime();
  runtime.records.save('labTest', { id: 'uric', name: 'Uric acid', unit: 'mg/dL', custom: true });
  saveLabDraw(runtime, { drawnAt: '2027-01-05', entries: [{ testId: 'uric', value: 6, unit: 'mg/dL' }] });
  return renderApp({ runtime, link: '/labs/test/uric' });
}

describe('Add results', () => {
  it('saves a ten-test draw with one date and one Save', async () => {
    const runtime = await renderApp({ link: '/labs/new' });
    await pickDateTime('Date drawn', '2027-01-08T12:00');
    for (const [name, text] of Object.entries(TEN_RESULTS)) await typeText(name, text);
    await pressControl('Save');
    expect(runtime.records.list('labResult').map(({ drawnAt }) => drawnAt)).toEqual(
      Array(10).fill('2027-01-08'),
    );
  });

  it('asks for at least one result', async () => {
    await renderApp({ link: '/labs/new' });
    await pressControl('Save');
    expect(screen.getByText('Enter at least one result.')).toBeOnTheScreen();
  });

  it('refuses a value outside the entry bounds', async () => {
    await renderApp({ link: '/labs/new' });
    await typeText('Potassium', '58');
    await pressControl('Save');
    expect(screen.getByText('Potassium must be between 1 and 10 mEq/L.')).toBeOnTheScreen();
  });

  it('questions a value far from the last result', async () => {
    await renderPhosphate('/labs/new');
    await typeText('Phosphorus', '1.6');
    expect(screen.getByText('Is this right? Your last result was 5.8 mg/dL.')).toBeOnTheScreen();
  });

  it('saves a catalog test with a chosen comparator and unit', async () => {
    await renderApp({ link: '/labs/new' });
    await pressControl('Add another test');
    await typeText('Search tests', 'crp');
    await pressControl(/^C-reactive protein, /);
    await typeText('C-reactive protein', '5');
    await pressControl('Options for C-reactive protein');
    await pressControl('Less than', 'radio');
    await pressControl('mg/L', 'radio');
    await pressControl('Save');
    await pressControl('Labs', 'tab');
    expect(screen.getByRole('button', { name: /<5 mg\/L, In range$/ })).toBeOnTheScreen();
  });

  it('keeps typed values while a test is added', async () => {
    const runtime = await renderApp({ link: '/labs/new' });
    await typeText('Sodium', '138');
    await pressControl('Add another test');
    await pressControl(/^Ferritin, /);
    await pressControl('Save');
    expect(runtime.records.list('labResult')).toMatchObject([{ testId: 'sodium', value: 138 }]);
  });

  it('creates a custom test with its unit and range', async () => {
    await renderApp({ link: '/labs' });
    await pressControl('Add results');
    await pressControl('Add another test');
    await pressControl('Create your own test');
    await typeText('Test name', 'Uric acid');
    await typeText('Unit', 'mg/dL');
    await typeText('High limit', '7');
    await pressControl('Add test');
    await typeText('Uric acid', '8');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Uric acid, Jan 12, 8 mg/dL, High' })).toBeOnTheScreen();
  });

  it('prompts a call for an urgent potassium and still saves it', async () => {
    const runtime = await renderApp({ link: '/labs/new' });
    await typeText('Potassium', '6.0');
    expect(screen.getByText('Call your care team now')).toBeOnTheScreen();
    await pressControl('Save');
    expect(runtime.records.list('labResult')).toHaveLength(1);
  });
});

describe('A test’s page', () => {
  it('states the change since the previous result', async () => {
    await renderPhosphate();
    expect(screen.getByText('Jan 5, up 0.9 since Dec 8')).toBeOnTheScreen();
  });

  it('edits a result', async () => {
    await renderPhosphate();
    await pressControl(/^Jan 5, 2027/);
    await typeText('Phosphorus', '5.5');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Jan 5, 2027, 5.5 mg/dL, In range' })).toBeOnTheScreen();
  });

  it('restores a deleted result with Undo', async () => {
    await renderPhosphate();
    await deleteRow(/^Jan 5, 2027/);
    expect(screen.queryByText('Jan 5, 2027')).toBeNull();
    await pressControl('Undo');
    expect(screen.getByText('Jan 5, 2027')).toBeOnTheScreen();
  });

  it('converts typed limits when the unit changes', async () => {
    await renderPhosphate();
    await pressControl(/^Unit and range/);
    await pressControl('My own range', 'radio');
    await typeText('High limit', '6');
    await pressControl('mmol/L', 'radio');
    await pressControl('Save');
    expect(screen.getByText('Your range: 1.13–1.94 mmol/L')).toBeOnTheScreen();
  });

  it('asks before discarding a changed unit', async () => {
    await renderPhosphate();
    await pressControl(/^Unit and range/);
    await pressControl('mmol/L', 'radio');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the description of the test’s code', async () => {
    await renderPhosphate();
    await pressControl(/^Learn about this test/);
    expect(screen.getByText('Summary of 2777-1')).toBeOnTheScreen();
  });

  it('says that no description is available when the lookup fails', async () => {
    const runtime = await renderPhosphate();
    runtime.ports.testInfo.isReachable = false;
    await pressControl(/^Learn about this test/);
    expect(screen.getByText(/is not available/)).toBeOnTheScreen();
  });

  it('says that no description is available for a custom test', async () => {
    await renderCustomTest();
    await pressControl(/^Learn about this test/);
    expect(screen.getByText(/is not available/)).toBeOnTheScreen();
  });

  it('returns to the list after a custom test is deleted', async () => {
    await renderCustomTest();
    await pressControl(/^Delete this test/);
    expect(screen.getByText('No lab results yet')).toBeOnTheScreen();
  });

  it('restores a deleted custom test and its result with Undo', async () => {
    await renderCustomTest();
    await pressControl(/^Delete this test/);
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Uric acid, Jan 5, 6 mg/dL' })).toBeOnTheScreen();
  });

  it('edits a result that a sync delivered before its catalog test', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('labResult', {
      id: 'synced',
      testId: 'sodium',
      drawnAt: '2027-01-05',
      value: 138,
      unit: 'mEq/L',
    });
    await renderApp({ runtime, link: '/labs/test/sodium' });
    await pressControl(/^Jan 5, 2027/);
    expect(screen.getByLabelText('Sodium')).toHaveDisplayValue('138');
  });
});
