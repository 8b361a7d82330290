import { Platform } from 'react-native';

import { NativeHealthPlatform } from './NativeHealthPlatform';

jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('expo-linking', () => ({}));

it('resolves to the health platform of the operating system', () => {
  expect(new NativeHealthPlatform().name).toBe(Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect');
});
