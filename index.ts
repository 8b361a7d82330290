import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppleWatchConnection } from './src/adapters/AppleWatchConnection';
import { BundledTestInfo } from './src/adapters/BundledTestInfo';
import { ExpoCalendar } from './src/adapters/ExpoCalendar';
import { ExpoCipher } from './src/adapters/ExpoCipher';
import { ExpoDevice } from './src/adapters/ExpoDevice';
import { ExpoFileSharing } from './src/adapters/ExpoFileSharing';
import { ExpoHaptics } from './src/adapters/ExpoHaptics';
import { ExpoIdGenerator } from './src/adapters/ExpoIdGenerator';
import { ExpoLinkOpener } from './src/adapters/ExpoLinkOpener';
import { ExpoPdfPrinter } from './src/adapters/ExpoPdfPrinter';
import { ExpoSecretStore } from './src/adapters/ExpoSecretStore';
import { MmkvKeyValueStore } from './src/adapters/MmkvKeyValueStore';
import { NativeHealthPlatform } from './src/adapters/NativeHealthPlatform';
import { NativeWidgetHost } from './src/adapters/NativeWidgetHost';
import { NotifeeNotifications } from './src/adapters/NotifeeNotifications';
import { StoreBilling } from './src/adapters/StoreBilling';
import { SystemClock } from './src/adapters/SystemClock';
import { SystemDateTimePicker } from './src/adapters/SystemDateTimePicker';
import { WebDavStorage } from './src/adapters/WebDavStorage';
import { WebViewHtmlPreview } from './src/adapters/WebViewHtmlPreview';
import { App } from './src/App';
import type { Ports } from './src/ports';
import { registerHandlers } from './src/services/registerHandlers';

const ports: Ports = {
  billing: new StoreBilling(),
  clock: new SystemClock(),
  device: new ExpoDevice(),
  haptics: new ExpoHaptics(),
  idGenerator: new ExpoIdGenerator(),
  keyValueStore: new MmkvKeyValueStore(),
  linkOpener: new ExpoLinkOpener(),
  notifications: new NotifeeNotifications(),
  calendar: new ExpoCalendar(),
  testInfo: new BundledTestInfo(),
  fileSharing: new ExpoFileSharing(),
  pdfPrinter: new ExpoPdfPrinter(),
  secretStore: new ExpoSecretStore(),
  cipher: new ExpoCipher(),
  remoteStorage: new WebDavStorage(),
  healthPlatform: new NativeHealthPlatform(),
  widgetHost: new NativeWidgetHost(),
  watchConnection: new AppleWatchConnection(),
  DateTimePicker: SystemDateTimePicker,
  HtmlPreview: WebViewHtmlPreview,
};

registerHandlers(ports);

registerRootComponent(() => createElement(App, { ports }));
