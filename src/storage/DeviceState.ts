import type { z } from 'zod';

import type { KeyValueStore } from '../ports/KeyValueStore';
import type { ChangeTracker } from './ChangeTracker';
import { parseJson } from './parseJson';

export interface DeviceValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineDeviceValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): DeviceValue<Value> {
  return { key: `device/${name}`, schema, defaultValue };
}

/** Persistent values that belong to this installation. They are never synced, exported or restored. */
export class DeviceState {
  private readonly cache = new Map<string, unknown>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly changes: ChangeTracker,
  ) {}

  get<Value>({ key, schema, defaultValue }: DeviceValue<Value>): Value {
    this.changes.markRead(key);
    if (!this.cache.has(key)) {
      const json = this.keyValueStore.get(key);
      this.cache.set(key, (json === undefined ? undefined : parseJson(json, schema)) ?? defaultValue);
    }
    return this.cache.get(key) as Value;
  }

  clearCache(): void {
    this.cache.clear();
  }

  /** Writes and notifies only when `value` differs from the stored value. `undefined` removes it. */
  set<Value>({ key }: DeviceValue<Value>, value: NoInfer<Value> | undefined): void {
    const json = value === undefined ? undefined : JSON.stringify(value);
    if (json === this.keyValueStore.get(key)) return;
    if (json === undefined) this.keyValueStore.remove(key);
    else this.keyValueStore.set(key, json);
    this.cache.delete(key);
    this.changes.markChanged(key);
  }
}
