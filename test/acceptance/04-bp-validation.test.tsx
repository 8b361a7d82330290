import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../support/renderApp';

it('blocks a blood pressure of 80/120 with a message', async () => {
  const runtime = await renderApp();
  await pressControl('Log vitals');
  await typeText('Systolic', '80');
  await typeText('Diastolic', '120');
  await pressControl('Save');

  expect(screen.getByText('The top number must be higher than the bottom number.')).toBeOnTheScreen();
  expect(runtime.records.list('vitalReading')).toEqual([]);
});
