import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../support/renderApp';

it('shows UF +200 mL for a manual exchange with fill 2000 and drain 2200', async () => {
  await renderApp();
  await pressControl('Log dialysis');
  await typeText('Fill volume', '2000');
  await typeText('Drain volume', '2200');
  await pressControl('Save');
  await pressControl('Dialysis', 'tab');

  expect(screen.getByRole('button', { name: /In 2,000, out 2,200, UF \+200 mL/ })).toBeOnTheScreen();
});
