import { screen, within } from '@testing-library/react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { pressControl, renderApp, typeText } from '../support/renderApp';

it('flags a potassium of 5.8 against 3.5–5.0 as high, with an icon', async () => {
  await renderApp({ link: '/labs' });
  await pressControl('Add results');
  expect(screen.getByText('3.5–5.0 mEq/L')).toBeOnTheScreen();
  await typeText('Potassium', '5.8');
  await pressControl('Save');

  const row = within(screen.getByRole('button', { name: 'Potassium, Jan 12, 5.8 mEq/L, High' }));
  expect(row.getByText('High')).toBeOnTheScreen();
  expect(row.UNSAFE_getByProps({ icon: ArrowUp, label: 'High' })).toBeDefined();
});
