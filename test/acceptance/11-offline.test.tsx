import { screen } from '@testing-library/react-native';

import { createTestRuntime } from '../support/createTestRuntime';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { saveReading } from '../support/saveReading';

it('saves a vital and charts it while the network is unreachable', async () => {
  const runtime = createTestRuntime();
  runtime.ports.billing.connection.mode = 'unreachable';
  runtime.ports.remoteStorage.connection.mode = 'unreachable';
  saveReading(runtime, '2027-01-10T07:00', { weightKg: 72 });
  await renderApp({ runtime, link: '/vitals' });
  await pressControl('Log vitals');
  await typeText('Weight', '71.4');
  await pressControl('Save');

  expect(screen.getByRole('img', { name: /^Weight chart.* 2 values\. Latest 71\.4 kg/ })).toBeOnTheScreen();
});
