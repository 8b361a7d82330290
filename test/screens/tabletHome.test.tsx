import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressControl, renderApp } from '../support/renderApp';

beforeEach(() => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 820, height: 1180, scale: 2, fontScale: 1 });
});

it.each(['Daily fluid', 'Daily UF'])('shows the %s trend', async (name) => {
  await renderApp({ scenario: 'pd-manual' });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('shows the fluid trend only after the first drink', async () => {
  await renderApp({ scenario: 'new-patient' });
  expect(screen.queryByRole('heading', { name: 'Daily fluid' })).toBeNull();
  await pressControl('Add 100 mL');
  expect(screen.getByRole('heading', { name: 'Daily fluid' })).toBeOnTheScreen();
});
