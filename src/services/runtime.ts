import type { Ports } from '../ports';
import { ChangeQueues } from '../storage/ChangeQueues';
import { ChangeTracker } from '../storage/ChangeTracker';
import { DeviceState } from '../storage/DeviceState';
import { migrateStore, NewerSchemaError } from '../storage/migrations';
import { RecordStore } from '../storage/RecordStore';
import { SessionState } from '../storage/SessionState';

/** The first parameter of every service function. */
export interface Runtime {
  ports: Ports;
  changes: ChangeTracker;
  changeQueues: ChangeQueues;
  records: RecordStore;
  deviceState: DeviceState;
  sessionState: SessionState;
}

const runtimes = new WeakMap<Ports, Runtime>();

/**
 * Opens the store on the first call for `ports`. The React tree and the background handlers share the result,
 * because two caches over one store would overwrite each other's index writes.
 */
export function getRuntime(ports: Ports): Runtime {
  const existing = runtimes.get(ports);
  if (existing) return existing;

  migrateStore(ports.keyValueStore);
  const changes = new ChangeTracker();
  const deviceState = new DeviceState(ports.keyValueStore, changes);
  const changeQueues = new ChangeQueues(ports.keyValueStore, changes, deviceState);
  const runtime: Runtime = {
    ports,
    changes,
    changeQueues,
    records: new RecordStore(ports.keyValueStore, ports.clock, changes, changeQueues),
    deviceState,
    sessionState: new SessionState(changes),
  };
  runtimes.set(ports, runtime);
  return runtime;
}

export function isNewerSchemaError(error: unknown): boolean {
  return error instanceof NewerSchemaError;
}

/** For a background handler. Returns `undefined` when the store cannot open, which the app's error screen reports. */
export function findRuntime(ports: Ports): Runtime | undefined {
  try {
    return getRuntime(ports);
  } catch {
    return undefined;
  }
}
