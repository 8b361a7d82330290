import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDateTimePicker } from './SystemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

function pickValue(date: Date) {
  act(() => screen.UNSAFE_getByType(NativeDateTimePicker).props.onValueChange({}, date));
}

it('reports one value with both the picked date and the picked time', () => {
  const onChange = jest.fn();
  const expected = new Date(2027, 0, 5, 9, 30);
  render(
    <SystemDateTimePicker
      mode="datetime"
      label="Time"
      value={new Date(2027, 0, 12, 17, 20)}
      onChange={onChange}
      onClose={() => {}}
    />,
  );

  const nativeValues =
    Platform.OS === 'android' ? [new Date(2027, 0, 5, 17, 20), new Date(2027, 0, 12, 9, 30)] : [expected];
  nativeValues.forEach(pickValue);

  expect(onChange.mock.calls).toEqual([[expected]]);
});
