import { version } from '../../package.json';
import type { Device } from '../../src/ports/Device';

export class FakeDevice implements Device {
  regionCode: string | undefined = new Intl.NumberFormat()
    .resolvedOptions()
    .locale.match(/-([A-Z]{2})\b/)?.[1];
  isTimeZoneChanged = false;
  reloadCount = 0;

  getAppVersion(): string {
    return version;
  }

  getRegionCode(): string | undefined {
    return this.regionCode;
  }

  hasTimeZoneChanged(): boolean {
    return this.isTimeZoneChanged;
  }

  async reloadApp(): Promise<void> {
    this.isTimeZoneChanged = false;
    this.reloadCount += 1;
  }
}
