import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../support/renderApp';

it('shows a refill notification when Taken lowers 6 pills to the threshold of 5', async () => {
  const runtime = await renderApp({ now: '2027-01-12T07:00:00-05:00', link: '/meds/new' });
  await typeText('Name', 'Amlodipine');
  await typeText('Pills on hand', '6');
  await typeText('Refill threshold', '5');
  await pressControl('Save');
  await pressControl('Show details');
  expect(runtime.ports.notifications.shown).toEqual([]);

  await pressControl('Mark taken, Amlodipine');
  expect(screen.getByText('Amlodipine taken')).toBeOnTheScreen();
  expect(runtime.ports.notifications.shown).toMatchObject([
    { title: 'Amlodipine is running low', body: '5 left, about 5 days' },
  ]);
});
