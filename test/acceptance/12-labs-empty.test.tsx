import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/renderApp';
import { runSetup } from '../support/setup';

it('shows the empty state and the add button, with no chart, on a fresh install', async () => {
  await runSetup();
  await pressControl('Labs', 'tab');
  expect(screen.getByText('No lab results yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Add results' })).not.toHaveLength(0);
  expect(screen.queryByRole('img')).toBeNull();
});
