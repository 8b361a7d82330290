import { screen } from '@testing-library/react-native';

import { setUpMedication } from '../support/medications';
import { moveClock, renderApp } from '../support/renderApp';

it('shows an untouched 08:00 dose as missed at 10:01', async () => {
  const { runtime } = setUpMedication();
  await renderApp({ runtime, link: '/meds' });
  await moveClock(runtime, '2027-01-12T10:01:00-05:00');
  expect(screen.getByRole('button', { name: 'Amlodipine 5 mg, 1 tablet, Missed' })).toBeOnTheScreen();
});
