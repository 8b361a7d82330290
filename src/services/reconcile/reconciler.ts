import type { Runtime } from '../runtime';

/** Makes one device service match the records. */
export interface Reconciler {
  name: string;
  /** The collection names and device or session value keys whose change schedules `reconcile`. */
  topics: readonly string[];
  /** Idempotent. It also runs at launch, on foreground and when the date changes, and never concurrently. */
  reconcile(runtime: Runtime): Promise<void>;
}
