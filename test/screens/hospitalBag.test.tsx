import { screen } from '@testing-library/react-native';

import { deleteRow, pressControl, renderApp, typeText } from '../support/renderApp';

const link = '/transplant/call';

async function renderStarterBag() {
  await renderApp({ link });
  await pressControl('Use the starter list');
}

describe('hospital bag', () => {
  it('counts a packed item', async () => {
    await renderStarterBag();
    await pressControl('Phone charger, packed', 'checkbox');
    expect(screen.getByText('1 of 6 packed')).toBeOnTheScreen();
  });

  it('adds a custom item', async () => {
    await renderApp({ link });
    await pressControl('Add to the bag');
    await typeText('What to bring', 'Pillow');
    await pressControl('Save');
    expect(screen.getByRole('checkbox', { name: 'Pillow, packed' })).not.toBeChecked();
  });

  it('renames an item', async () => {
    await renderStarterBag();
    await pressControl('Phone charger');
    await typeText('What to bring', 'Two chargers');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Two chargers' })).toBeOnTheScreen();
  });

  it('restores a deleted item on Undo', async () => {
    await renderStarterBag();
    await deleteRow('Phone charger');
    expect(screen.getByText('0 of 5 packed')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByText('0 of 6 packed')).toBeOnTheScreen();
  });

  it('shows the packed items while lapsed', async () => {
    await renderApp({ link, scenario: 'pd-manual', entitlement: 'lapsed' });
    expect(screen.getByRole('checkbox', { name: 'Phone charger, packed' })).toBeChecked();
  });
});
