import { screen } from '@testing-library/react-native';

import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

it('updates the fluid widget after a tap on Home', async () => {
  const runtime = await renderApp();
  await pressControl('Add 100 mL');
  expect(runtime.ports.widgetHost.timeline?.[0].cards.FluidToday.headline).toBe('100 mL');
});

it('shows a drink from the watch on Home', async () => {
  const runtime = await renderApp();
  const at = runtime.ports.clock.getNow().toISOString();
  runtime.ports.watchConnection.receiveMessage('m1', { entryId: 'drink-1', at, ml: 100, isUndo: false });
  await advanceTimers();
  expect(screen.getByRole('img', { name: /^100 of 1,500 mL/ })).toBeOnTheScreen();
});

it('sends the chosen complication amount to the watch', async () => {
  const runtime = await renderApp({ link: '/settings/widgets' });
  await pressControl('150 mL', 'radio');
  expect(runtime.ports.watchConnection.context?.complicationAmountMl).toBe(150);
});
