import { getCalendars } from 'expo-localization';

import { ExpoDevice } from './ExpoDevice';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setNativeTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
}

it.each([
  ['America/New_York', false],
  ['Europe/Prague', true],
])('compares %s with the time zone at startup', (timeZone, expected) => {
  setNativeTimeZone('America/New_York');
  const device = new ExpoDevice();
  setNativeTimeZone(timeZone);
  expect(device.hasTimeZoneChanged()).toBe(expected);
});
