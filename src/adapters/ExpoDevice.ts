import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

import type { Device } from '../ports/Device';

function getNativeTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

export class ExpoDevice implements Device {
  private readonly startupTimeZone = getNativeTimeZone();

  getAppVersion(): string {
    return Constants.expoConfig?.version ?? '';
  }

  getRegionCode(): string | undefined {
    return getLocales()[0].regionCode ?? undefined;
  }

  hasTimeZoneChanged(): boolean {
    return getNativeTimeZone() !== this.startupTimeZone;
  }

  reloadApp(): Promise<void> {
    return reloadAppAsync('time zone changed');
  }
}
