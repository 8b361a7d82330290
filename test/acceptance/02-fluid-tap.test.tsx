import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/renderApp';
import { runSetup } from '../support/setup';

it('shows 1,500 of 1,500 mL in the warning state after six taps of +250', async () => {
  await runSetup({ limit: '1500' });
  for (let tapCount = 0; tapCount < 6; tapCount++) await pressControl('Add 250 mL');
  expect(screen.getByRole('img', { name: '1,500 of 1,500 mL, Limit reached' })).toBeOnTheScreen();
});
