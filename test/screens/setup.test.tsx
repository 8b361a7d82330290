import { screen } from '@testing-library/react-native';

import { findProfile } from '../../src/services/profile.service';
import { pressControl, typeText } from '../support/renderApp';
import { acceptDisclaimer, runSetup } from '../support/setup';

describe('answers', () => {
  it('saves every answer in the profile', async () => {
    const runtime = await runSetup({ modality: 'Not on dialysis now', limit: '1200' });
    expect(findProfile(runtime)).toMatchObject({
      displayName: 'Sam Carter',
      modality: 'none',
      units: 'metric',
      fluidLimitMl: 1200,
    });
  });

  it('shows the total alone when the limit is blank', async () => {
    await runSetup({ limit: '' });
    expect(screen.getByRole('img', { name: '0 mL today' })).toBeOnTheScreen();
  });

  it('stores a limit of 50 fl oz as 1479 mL, which 8 fl oz does not reach', async () => {
    const runtime = await runSetup({ units: 'Imperial', limit: '50' });
    await pressControl('Add 8 fl oz');
    expect(findProfile(runtime)?.fluidLimitMl).toBe(1479);
    expect(screen.getByRole('img', { name: '8 of 50 fl oz, 42 fl oz left' })).toBeOnTheScreen();
  });

  it('reads the limit as mL when imperial keeps drinks in mL', async () => {
    const runtime = await runSetup({ stopStep: 'units' });
    await pressControl('Imperial', 'radio');
    await pressControl('Keep drinks in mL', 'switch');
    await pressControl('Continue');
    await typeText('Daily limit', '1000');
    await pressControl('Continue');
    await pressControl('Continue');
    await acceptDisclaimer();
    expect(findProfile(runtime)).toMatchObject({
      units: 'imperial',
      keepDrinksInMl: true,
      fluidLimitMl: 1000,
    });
  });

  it('stays on the last step when the write fails', async () => {
    const runtime = await runSetup({ stopStep: 'disclaimer' });
    runtime.ports.keyValueStore.remainingWriteCount = 0;
    await acceptDisclaimer();
    expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Step 6 of 6' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('rejects a blank name', async () => {
    await runSetup({ stopStep: 'name' });
    await typeText('Name', '  ');
    await pressControl('Continue');
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('requires a modality', async () => {
    await runSetup({ stopStep: 'modality' });
    await pressControl('Continue');
    expect(screen.getByText('Choose the one that fits best.')).toBeOnTheScreen();
  });

  it('rejects a limit above 5,000 mL and keeps the text', async () => {
    await runSetup({ limit: '5001', stopStep: 'disclaimer' });
    expect(screen.getByText('Daily limit must be between 0 and 5,000 mL.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily limit')).toHaveDisplayValue('5001');
  });

  it('creates no profile until the disclaimer is accepted', async () => {
    const runtime = await runSetup({ stopStep: 'disclaimer' });
    await pressControl('Finish setup');
    expect(screen.getByText('Accept to finish setup.')).toBeOnTheScreen();
    expect(findProfile(runtime)).toBeUndefined();
  });
});

describe('disclaimer step', () => {
  it('directs people to emergency services', async () => {
    await runSetup({ stopStep: 'disclaimer' });
    expect(screen.getByText(/call your local emergency services/)).toBeOnTheScreen();
  });

  it('says that phone backups carry the records', async () => {
    await runSetup({ stopStep: 'disclaimer' });
    expect(screen.getByText(/Your phone’s backup/)).toBeOnTheScreen();
  });
});

describe('Back', () => {
  it('shows the previous answer', async () => {
    await runSetup({ stopStep: 'modality' });
    await pressControl('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Carter');
  });

  it('keeps the answer of the step that it leaves', async () => {
    await runSetup({ stopStep: 'modality' });
    await pressControl('Cycler', 'radio');
    await pressControl('Back');
    await pressControl('Continue');
    expect(screen.getByRole('radio', { name: 'Cycler' })).toBeChecked();
  });

  it('converts a typed limit after the units change', async () => {
    await runSetup({ units: 'Imperial', stopStep: 'fluidLimit' });
    await typeText('Daily limit', '50');
    await pressControl('Back');
    await pressControl('Metric', 'radio');
    await pressControl('Continue');
    expect(screen.getByLabelText('Daily limit')).toHaveDisplayValue('1479');
  });

  it('does not complete setup from an accepted disclaimer', async () => {
    const runtime = await runSetup({ stopStep: 'disclaimer' });
    await pressControl('I understand and accept', 'checkbox');
    await pressControl('Back');
    expect(findProfile(runtime)).toBeUndefined();
  });
});
