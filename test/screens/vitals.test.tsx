import { screen } from '@testing-library/react-native';

import type { ReadingDraft } from '../../src/domain/vitals/reading';
import { createTestRuntime, type TestRuntimeOptions } from '../support/createTestRuntime';
import { deleteRow, pressControl, renderApp, typeText } from '../support/renderApp';
import { saveReading } from '../support/saveReading';

/** Opens `link` with one reading from yesterday morning. */
async function renderWithReading(link: string, values: Partial<ReadingDraft>, options?: TestRuntimeOptions) {
  const runtime = createTestRuntime(options);
  saveReading(runtime, '2027-01-11T07:00', values);
  return renderApp({ runtime, link });
}

async function openForm(options?: TestRuntimeOptions) {
  const runtime = await renderApp(options);
  await pressControl('Log vitals');
  return runtime;
}

describe('vitals form', () => {
  it('shows a saved blood pressure on Home', async () => {
    await openForm();
    await typeText('Systolic', '128');
    await typeText('Diastolic', '78');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Blood pressure, 128\/78, Today/ })).toBeOnTheScreen();
  });

  it('shows a weight typed in pounds on Home as typed', async () => {
    await openForm({ units: 'imperial' });
    await typeText('Weight', '157.3');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Weight, 157\.3 lb/ })).toBeOnTheScreen();
  });

  it('asks for a value when every field is blank', async () => {
    await openForm();
    await pressControl('Save');
    expect(screen.getByText('Enter at least one value or choose a symptom.')).toBeOnTheScreen();
  });

  it('clears the systolic error when the diastolic value resolves it', async () => {
    await openForm();
    await typeText('Systolic', '110');
    await typeText('Diastolic', '120');
    await pressControl('Save');
    await typeText('Diastolic', '70');
    expect(screen.queryByText(/must be higher/)).toBeNull();
  });

  it('questions an unusual value', async () => {
    await openForm();
    await typeText('Pulse', '140');
    expect(screen.getByText('Is this right? It is unusually high.')).toBeOnTheScreen();
  });

  it('saves the patient’s own symptom with its severity', async () => {
    const runtime = await openForm();
    await pressControl('More symptoms');
    await typeText('Something else', 'Hiccups');
    await pressControl('Add symptom');
    await pressControl('Moderate', 'radio');
    await pressControl('Save');
    expect(runtime.records.list('vitalReading')).toMatchObject([
      { symptoms: [{ name: 'Hiccups', severity: 2 }] },
    ]);
  });

  it('shows the emergency prompt when chest pain is chosen', async () => {
    await openForm();
    await pressControl('Chest pain', 'checkbox');
    expect(screen.getByText('Call emergency services now')).toBeOnTheScreen();
  });

  it('repeats the fever prompt after saving 100.0 °F', async () => {
    await openForm({ units: 'imperial' });
    await typeText('Temperature', '100');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Reading saved' })).toBeOnTheScreen();
    expect(screen.getByText('You noted a temperature of 100.0 °F.')).toBeOnTheScreen();
  });

  it('does not open while lapsed', async () => {
    await openForm({ entitlement: 'lapsed' });
    expect(screen.queryByLabelText('Systolic')).toBeNull();
  });
});

describe('Vitals tab', () => {
  it('shows the empty state with no readings', async () => {
    await renderApp({ link: '/vitals' });
    expect(screen.getByText('No vitals yet')).toBeOnTheScreen();
  });

  it('shows no chart for one reading', async () => {
    await renderWithReading('/vitals', { systolic: 128, diastolic: 78 });
    expect(screen.getByText('The chart appears with the next entry.')).toBeOnTheScreen();
  });

  it('compares the latest weight with the target in force on its day', async () => {
    const runtime = createTestRuntime();
    saveReading(runtime, '2027-01-12T07:00', { weightKg: 71.4 });
    await renderApp({ runtime, link: '/vitals' });
    await pressControl('Target weight, Not set');
    await pressControl('Set target weight');
    await typeText('Target weight', '71');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByText('0.4 kg above target')).toBeOnTheScreen();
  });

  it('charts hemodialysis weights as their own series', async () => {
    await renderApp({ scenario: 'clinic-hd', link: '/vitals' });
    expect(
      screen.getByRole('img', { name: /^Weight chart.*Before dialysis.*After dialysis/ }),
    ).toBeOnTheScreen();
  });
});

describe('readings list', () => {
  it('shows an edited value', async () => {
    await renderWithReading('/vitals/readings', { weightKg: 71.4 });
    await pressControl(/^71\.4 kg/);
    await typeText('Weight', '70.9');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^70\.9 kg/ })).toBeOnTheScreen();
  });

  it('restores a deleted reading on Undo', async () => {
    await renderWithReading('/vitals/readings', { weightKg: 71.4 });
    await deleteRow(/^71\.4 kg/);
    expect(screen.getByText('No vitals yet')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /^71\.4 kg/ })).toBeOnTheScreen();
  });
});
