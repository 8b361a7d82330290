import { screen } from '@testing-library/react-native';

import { runSetup } from '../support/setup';

it('shows 0 mL of the limit and 14 trial days left after setup on a fresh install', async () => {
  await runSetup({ limit: '1500' });
  expect(screen.getByRole('img', { name: '0 of 1,500 mL, 1,500 mL left' })).toBeOnTheScreen();
  expect(screen.getByText(/Free trial: 14 days left/)).toBeOnTheScreen();
});
