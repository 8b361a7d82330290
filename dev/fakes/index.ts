import type { Ports } from '../../src/ports';
import type { Clock } from '../../src/ports/Clock';
import { FakeBilling } from './FakeBilling';
import { FakeCalendar } from './FakeCalendar';
import { FakeCipher } from './FakeCipher';
import { FakeDevice } from './FakeDevice';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeHaptics } from './FakeHaptics';
import { FakeHealthPlatform } from './FakeHealthPlatform';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeNotifications } from './FakeNotifications';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakeRemoteStorage } from './FakeRemoteStorage';
import { FakeSecretStore } from './FakeSecretStore';
import { FakeTestInfo } from './FakeTestInfo';
import { FakeWatchConnection } from './FakeWatchConnection';
import { FakeWidgetHost } from './FakeWidgetHost';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

export interface FakePorts<ClockType extends Clock = Clock> extends Ports {
  billing: FakeBilling;
  clock: ClockType;
  device: FakeDevice;
  haptics: FakeHaptics;
  keyValueStore: InMemoryKeyValueStore;
  linkOpener: FakeLinkOpener;
  notifications: FakeNotifications;
  watchConnection: FakeWatchConnection;
  widgetHost: FakeWidgetHost;
  healthPlatform: FakeHealthPlatform;
  remoteStorage: FakeRemoteStorage;
  cipher: FakeCipher;
  secretStore: FakeSecretStore;
  pdfPrinter: FakePdfPrinter;
  fileSharing: FakeFileSharing;
  calendar: FakeCalendar;
}

/** Imports no React Native module, so that plain Node can use it. A renderer replaces the view ports. */
export function createFakePorts<ClockType extends Clock>(
  clock: ClockType,
  keyValueStore = new InMemoryKeyValueStore(),
): FakePorts<ClockType> {
  return {
    billing: new FakeBilling(clock),
    clock,
    device: new FakeDevice(),
    haptics: new FakeHaptics(),
    idGenerator: new FakeIdGenerator(),
    keyValueStore,
    linkOpener: new FakeLinkOpener(),
    notifications: new FakeNotifications(clock),
    calendar: new FakeCalendar(),
    testInfo: new FakeTestInfo(),
    fileSharing: new FakeFileSharing(clock),
    pdfPrinter: new FakePdfPrinter(),
    secretStore: new FakeSecretStore(),
    cipher: new FakeCipher(),
    remoteStorage: new FakeRemoteStorage(),
    healthPlatform: new FakeHealthPlatform(),
    widgetHost: new FakeWidgetHost(),
    watchConnection: new FakeWatchConnection(),
    DateTimePicker: () => null,
    HtmlPreview: () => null,
  };
}
