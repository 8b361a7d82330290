import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../support/renderApp';

it.each(['Transplant', 'Appointments', 'Care team', 'Reports', 'Fluid log', 'Reminders', 'Settings'])(
  'opens %s',
  async (title) => {
    await renderApp({ link: '/more' });
    await pressControl(new RegExp(`^${title}, `));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

it('shows a drink that was logged on Home', async () => {
  await renderApp({ link: '/more' });
  await pressControl('Home', 'tab');
  await pressControl('Add 250 mL');
  await pressControl('More', 'tab');
  expect(screen.getByRole('button', { name: 'Fluid log, 250 of 1,500 mL today' })).toBeOnTheScreen();
});

it('shows the time of the next reminder', async () => {
  await renderApp({ link: '/more', scenario: 'pd-manual' });
  expect(screen.getByRole('button', { name: /^Reminders, Next: Today, / })).toBeOnTheScreen();
});

it('shows an edited name on the profile card', async () => {
  await renderApp({ link: '/more' });
  await pressControl('Edit profile');
  await typeText('Name', 'Alex Kim');
  await pressControl('Save');
  expect(screen.getByText('Alex Kim')).toBeOnTheScreen();
});
