import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { ExpoDevice } from './src/adapters/ExpoDevice';
import { ExpoHaptics } from './src/adapters/ExpoHaptics';
import { ExpoIdGenerator } from './src/adapters/ExpoIdGenerator';
import { ExpoLinkOpener } from './src/adapters/ExpoLinkOpener';
import { MmkvKeyValueStore } from './src/adapters/MmkvKeyValueStore';
import { NotifeeNotifications } from './src/adapters/NotifeeNotifications';
import { StoreBilling } from './src/adapters/StoreBilling';
import { SystemClock } from './src/adapters/SystemClock';
import { SystemDateTimePicker } from './src/adapters/SystemDateTimePicker';
import { App } from './src/App';
import type { Ports } from './src/ports';
import { registerNotificationHandler } from './src/services/reminders/notificationEvents.service';

const ports: Ports = {
  billing: new StoreBilling(),
  clock: new SystemClock(),
  device: new ExpoDevice(),
  haptics: new ExpoHaptics(),
  idGenerator: new ExpoIdGenerator(),
  keyValueStore: new MmkvKeyValueStore(),
  linkOpener: new ExpoLinkOpener(),
  notifications: new NotifeeNotifications(),
  DateTimePicker: SystemDateTimePicker,
};

// Android starts this module with no React tree to deliver a background event.
registerNotificationHandler(ports);

registerRootComponent(() => createElement(App, { ports }));
