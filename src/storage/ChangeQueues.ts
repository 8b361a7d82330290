import { z } from 'zod';

import type { KeyValueStore } from '../ports/KeyValueStore';
import { ChangeQueue, type RecordReference } from './ChangeQueue';
import type { ChangeTracker } from './ChangeTracker';
import type { CollectionName } from './collections';
import { defineDeviceValue, type DeviceState } from './DeviceState';

/** The consumers that must see every change, also across a restart. */
export type ConsumerName = 'sync' | 'health';

/** The collections that each enabled consumer follows. `null` is every collection, later ones included. */
const subscriptionsValue = defineDeviceValue(
  'changeSubscriptions',
  z.record(z.string(), z.array(z.string()).nullable()),
  {},
);

export class ChangeQueues {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly changes: ChangeTracker,
    private readonly deviceState: DeviceState,
  ) {}

  get(name: ConsumerName | 'tombstones'): ChangeQueue {
    return new ChangeQueue(this.keyValueStore, this.changes, name);
  }

  /** Queues every later change to `collections`, or to any collection when it is omitted. */
  enable(consumer: ConsumerName, collections?: readonly CollectionName[]): void {
    const subscriptions = this.deviceState.get(subscriptionsValue);
    this.deviceState.set(subscriptionsValue, {
      ...subscriptions,
      [consumer]: collections ? [...collections] : null,
    });
  }

  isEnabled(consumer: ConsumerName): boolean {
    return consumer in this.deviceState.get(subscriptionsValue);
  }

  disable(consumer: ConsumerName): void {
    const { [consumer]: _removed, ...subscriptions } = this.deviceState.get(subscriptionsValue);
    this.deviceState.set(subscriptionsValue, subscriptions);
    this.get(consumer).acknowledge(Infinity);
  }

  /** Skips `source`, the consumer that supplied the change, so that it is not echoed back. */
  publish(reference: RecordReference, source?: ConsumerName): void {
    for (const [consumer, collections] of Object.entries(this.deviceState.get(subscriptionsValue))) {
      const isSubscribed = collections?.includes(reference.name) ?? true;
      if (isSubscribed && consumer !== source) this.get(consumer as ConsumerName).append(reference);
    }
  }
}
