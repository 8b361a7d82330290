import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTimers } from '../support/renderApp';
import { runSetup } from '../support/setup';

it('returns to the previous step on the hardware button', async () => {
  await runSetup({ stopStep: 'modality' });
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Carter');
});
