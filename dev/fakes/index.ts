import type { Ports } from '../../src/ports';
import type { Clock } from '../../src/ports/Clock';
import { FakeBilling } from './FakeBilling';
import { FakeDevice } from './FakeDevice';
import { FakeHaptics } from './FakeHaptics';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeNotifications } from './FakeNotifications';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

export interface FakePorts<ClockType extends Clock = Clock> extends Ports {
  billing: FakeBilling;
  clock: ClockType;
  device: FakeDevice;
  haptics: FakeHaptics;
  keyValueStore: InMemoryKeyValueStore;
  linkOpener: FakeLinkOpener;
  notifications: FakeNotifications;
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
    DateTimePicker: () => null,
  };
}
