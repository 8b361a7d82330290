import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import type { SessionDraft } from '../../src/domain/dialysis/session';
import { getLastSession, saveSession } from '../../src/services/dialysis.service';
import { updateProfile } from '../../src/services/profile.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { deleteRow, pressControl, renderApp, typeText } from '../support/renderApp';

const EXCHANGE: SessionDraft = {
  kind: 'pdManual',
  startAt: '2027-01-12T12:10:00.000Z',
  solution: '2.5%',
  fillMl: 2000,
  drainMl: 2150,
};
const HEMODIALYSIS: SessionDraft = {
  kind: 'clinicHd',
  startAt: '2027-01-10T12:00:00.000Z',
  preWeightKg: 72.5,
  postWeightKg: 70,
  durationMin: 180,
  ufMl: 3000,
};
const EXCHANGE_ROW = /7:10.AM, 2.5%/;

/** The modality is the kind of the first session. */
function renderWithSessions(sessions: [SessionDraft, ...SessionDraft[]], link?: string) {
  const runtime = createTestRuntime();
  updateProfile(runtime, { modality: sessions[0].kind });
  sessions.forEach((session) => saveSession(runtime, session));
  return renderApp({ runtime, link });
}

describe('dialysis form', () => {
  const openForm = () => renderWithSessions([EXCHANGE, HEMODIALYSIS], '/dialysis/new');

  it('repeats the last session with two taps from Home', async () => {
    const runtime = await renderWithSessions([EXCHANGE]);
    await pressControl('Log dialysis');
    await pressControl('Save');
    expect(getLastSession(runtime)).toMatchObject({ ...EXCHANGE, startAt: '2027-01-12T22:20:00.000Z' });
  });

  it('marks a copied value until it is changed', async () => {
    await openForm();
    await typeText('Drain volume', '2200');
    expect(screen.getAllByText('Same as last time')).toHaveLength(1);
    expect(screen.getByText('Last time 2,150')).toBeOnTheScreen();
  });

  it('computes a negative UF while the patient types', async () => {
    await openForm();
    await typeText('Drain volume', '1850');
    expect(screen.getByText('UF −150 mL')).toBeOnTheScreen();
  });

  it('shows the bounds under an invalid field and keeps its text', async () => {
    await openForm();
    await typeText('Drain volume', '22000');
    await pressControl('Save');
    expect(screen.getByText('Drain volume must be between 0 and 6,000 mL.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Drain volume')).toHaveDisplayValue('22000');
  });

  it('shows the bounds under an invalid duration', async () => {
    await renderWithSessions([HEMODIALYSIS], '/dialysis/new');
    await typeText('Duration, hours', '40');
    await pressControl('Save');
    expect(screen.getByText('Duration must be between 1 min and 12 h.')).toBeOnTheScreen();
  });

  it('questions an unusual value and still saves it', async () => {
    const runtime = await openForm();
    await typeText('Drain volume', '220');
    expect(screen.getByText(/^Is this right\?/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(getLastSession(runtime)?.drainMl).toBe(220);
  });

  it('shows the call prompt as soon as Cloudy is chosen', async () => {
    await openForm();
    await pressControl('Cloudy', 'radio');
    expect(screen.getByText('Call your care team now')).toBeOnTheScreen();
  });

  it('dismisses the keyboard, which hides the call prompt, when Cloudy is chosen', async () => {
    await openForm();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressControl('Cloudy', 'radio');
    expect(dismissSpy).toHaveBeenCalled();
  });

  it('loads the last values of another kind', async () => {
    await openForm();
    await pressControl('Center HD', 'radio');
    expect(screen.getByText('2.5 kg lost')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('72.5');
  });

  it('keeps typed text across a change of kind', async () => {
    await openForm();
    await typeText('Drain volume', '2300');
    await pressControl('Cycler', 'radio');
    await pressControl('Manual', 'radio');
    expect(screen.getByLabelText('Drain volume')).toHaveDisplayValue('2300');
    expect(screen.getByLabelText('Fill volume')).toHaveDisplayValue('2000');
  });

  it('asks before it discards text that was typed under another kind', async () => {
    await openForm();
    await typeText('Drain volume', '2300');
    await pressControl('Cycler', 'radio');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves a negative cycler UF under last night', async () => {
    const runtime = await renderApp({ now: '2027-01-12T07:00:00-05:00', link: '/dialysis/new' });
    await pressControl('Cycler', 'radio');
    await typeText('Total UF', '120');
    await pressControl('Make Total UF negative');
    await pressControl('Save');
    expect(getLastSession(runtime)).toMatchObject({ ufMl: -120, startAt: '2027-01-12T03:00:00.000Z' });
  });
});

describe('Finish later', () => {
  async function finishLater(preWeight: string) {
    const runtime = await renderWithSessions([HEMODIALYSIS]);
    await pressControl('Log dialysis');
    await typeText('Weight before', preWeight);
    await pressControl('Finish later');
    return runtime;
  }

  it('saves no post-weight, duration or UF', async () => {
    const { preWeightKg, postWeightKg, durationMin, ufMl } = getLastSession(await finishLater('73'))!;
    expect({ preWeightKg, postWeightKg, durationMin, ufMl }).toEqual({ preWeightKg: 73 });
  });

  it('requires the pre-weight', async () => {
    await finishLater('');
    expect(screen.getByText(/Enter your weight before the session/)).toBeOnTheScreen();
  });

  it('completes the same session from Home', async () => {
    const runtime = await finishLater('73');
    await pressControl('Finish session');
    await typeText('Weight after', '70.4');
    await pressControl('Save');
    expect(runtime.records.list('dialysisSession')).toMatchObject([
      HEMODIALYSIS,
      { preWeightKg: 73, postWeightKg: 70.4 },
    ]);
    expect(screen.getByRole('button', { name: 'Log dialysis' })).toBeOnTheScreen();
  });
});

describe('dialysis list and detail', () => {
  const openList = () => renderWithSessions([EXCHANGE], '/dialysis');

  it('opens on its empty state', async () => {
    await renderApp({ link: '/dialysis' });
    expect(screen.getByText('No sessions logged yet')).toBeOnTheScreen();
  });

  it('heads a day with its total UF', async () => {
    await renderWithSessions([EXCHANGE, { ...EXCHANGE, drainMl: 1950 }], '/dialysis');
    expect(screen.getByText('UF +100 mL')).toBeOnTheScreen();
  });

  it('shows an edit on the detail page', async () => {
    await openList();
    await pressControl(EXCHANGE_ROW);
    await pressControl('Edit session');
    await typeText('Drain volume', '2400');
    await pressControl('Save');
    expect(screen.getByText('2,400 mL')).toBeOnTheScreen();
  });

  it('returns to the list after Delete on the detail page', async () => {
    await openList();
    await pressControl(EXCHANGE_ROW);
    await pressControl('Delete');
    expect(screen.getByText('No sessions logged yet')).toBeOnTheScreen();
  });

  it('restores a deleted session on Undo', async () => {
    await openList();
    await deleteRow(EXCHANGE_ROW);
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: EXCHANGE_ROW })).toBeOnTheScreen();
  });

  it('shows the gain and the UF rate of a hemodialysis session', async () => {
    await renderWithSessions([HEMODIALYSIS, { ...HEMODIALYSIS, startAt: '2027-01-12T12:00:00.000Z' }]);
    await pressControl(/^Last session/);
    expect(screen.getByText('+2.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('14.3 mL/kg/h')).toBeOnTheScreen();
  });

  it('does not open the form while lapsed', async () => {
    await renderApp({ entitlement: 'lapsed', link: '/dialysis' });
    await pressControl('Log dialysis');
    expect(screen.queryByLabelText('Fill volume')).not.toBeOnTheScreen();
  });
});

it('offers no dialysis action on Home to a patient who is not on dialysis', async () => {
  const runtime = createTestRuntime();
  updateProfile(runtime, { modality: 'none' });
  await renderApp({ runtime });
  expect(screen.queryByRole('button', { name: 'Log dialysis' })).not.toBeOnTheScreen();
});

it('marks a cloudy last exchange on Home', async () => {
  await renderWithSessions([{ ...EXCHANGE, effluent: 'cloudy' }]);
  expect(screen.getByRole('button', { name: /^Last exchange.*Cloudy/ })).toBeOnTheScreen();
});
