import { screen } from '@testing-library/react-native';

import { createPopulatedRuntime } from '../support/createPopulatedRuntime';
import { pressControl, renderApp } from '../support/renderApp';

function renderLapsedApp(link: string) {
  return renderApp({ runtime: createPopulatedRuntime({ entitlement: 'lapsed' }), link });
}

it('opens the Paywall from an add button while lapsed', async () => {
  await renderLapsedApp('/dialysis');
  await pressControl('Log dialysis');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('shows the history while lapsed', async () => {
  await renderLapsedApp('/dialysis');
  expect(screen.getByRole('button', { name: /In 2,000, out 2,200, UF \+200 mL/ })).toBeOnTheScreen();
});

it('exports the records as JSON while lapsed', async () => {
  const { fileSharing } = (await renderLapsedApp('/settings')).ports;
  await pressControl(/^Export data/);
  expect(JSON.parse(fileSharing.deliveredFiles[0]!.text!).records.fluidEntry).toMatchObject([
    { id: 'drink', ml: 150 },
  ]);
});
