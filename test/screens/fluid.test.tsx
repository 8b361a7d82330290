import { screen } from '@testing-library/react-native';

import { deleteRow, moveClock, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

const getRing = (name: string) => screen.getByRole('img', { name });

describe('Home fluid card', () => {
  it('logs a drink with one tap', async () => {
    await renderApp();
    await pressControl('Add 100 mL');
    expect(getRing('100 of 1,500 mL, 1,400 mL left')).toBeOnTheScreen();
  });

  it('removes the drink on Undo', async () => {
    await renderApp();
    await pressControl('Add 100 mL');
    await pressControl('Undo');
    expect(getRing('0 of 1,500 mL, 1,500 mL left')).toBeOnTheScreen();
  });

  it('resets the total at local midnight', async () => {
    const runtime = await renderApp({ now: '2027-01-12T23:59:00-05:00' });
    await pressControl('Add 250 mL');
    await moveClock(runtime, '2027-01-13T00:00:00-05:00');
    expect(getRing('0 of 1,500 mL, 1,500 mL left')).toBeOnTheScreen();
  });

  it('stores 8 fl oz as 237 mL', async () => {
    const runtime = await renderApp({ units: 'imperial' });
    await pressControl('Add 8 fl oz');
    expect(runtime.records.list('fluidEntry')).toMatchObject([{ ml: 237 }]);
  });

  it('reports a failed write and keeps the total', async () => {
    const runtime = await renderApp();
    runtime.ports.keyValueStore.remainingWriteCount = 0;
    await pressControl('Add 100 mL');
    expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
    expect(getRing('0 of 1,500 mL, 1,500 mL left')).toBeOnTheScreen();
  });
});

describe('custom amount sheet', () => {
  async function openSheet() {
    const runtime = await renderApp();
    await pressControl('Custom amount');
    return runtime;
  }

  it('reads "1,500" as 1500 mL', async () => {
    await openSheet();
    await typeText('Amount', '1,500');
    await pressControl('Save');
    expect(getRing('1,500 of 1,500 mL, Limit reached')).toBeOnTheScreen();
  });

  it('shows the bounds under the field and keeps the text when the amount exceeds 3,000 mL', async () => {
    await openSheet();
    await typeText('Amount', '3001');
    await pressControl('Save');
    expect(screen.getByText('Amount must be between 1 and 3,000 mL.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3001');
  });

  it('files a drink under the earlier day that is picked', async () => {
    const runtime = await openSheet();
    await typeText('Amount', '200');
    await pickDateTime('Time', '2027-01-11T09:30');
    await pressControl('Save');
    expect(runtime.records.list('fluidEntry')).toMatchObject([{ ml: 200, at: '2027-01-11T14:30:00.000Z' }]);
  });

  it('rejects a future time', async () => {
    await openSheet();
    await typeText('Amount', '200');
    await pickDateTime('Time', '2027-01-12T21:00');
    await pressControl('Save');
    expect(screen.getByText('Time can’t be in the future.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed amount', async () => {
    await openSheet();
    await typeText('Amount', '200');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('200');
  });

  it('closes without saving on Discard', async () => {
    await openSheet();
    await typeText('Amount', '200');
    await pressControl('Close');
    await pressControl('Discard');
    expect(getRing('0 of 1,500 mL, 1,500 mL left')).toBeOnTheScreen();
  });
});

describe('fluid log', () => {
  async function openLogWithDrink() {
    await renderApp();
    await pressControl('Add 250 mL');
    await pressControl(/open the fluid log/);
  }

  it('opens on its empty state from the /fluid link', async () => {
    await renderApp({ link: '/fluid' });
    expect(screen.getByText('No drinks logged yet')).toBeOnTheScreen();
  });

  it('shows an edited amount', async () => {
    await openLogWithDrink();
    await pressControl(/5:20.PM, 250 mL/);
    await typeText('Amount', '180');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /5:20.PM, 180 mL/ })).toBeOnTheScreen();
  });

  it('deletes a drink without a swipe', async () => {
    await openLogWithDrink();
    await deleteRow(/5:20.PM, 250 mL/);
    expect(screen.getByText('No drinks logged yet')).toBeOnTheScreen();
  });

  it('restores a deleted drink on Undo', async () => {
    await openLogWithDrink();
    await deleteRow(/5:20.PM, 250 mL/);
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /5:20.PM, 250 mL/ })).toBeOnTheScreen();
  });
});
