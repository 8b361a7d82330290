import type { HealthAccess, HealthSample, HealthType, ReadableType } from '../domain/health/sample';
import type { Instant } from '../lib/dates';

export type HealthPlatformName = 'appleHealth' | 'healthConnect';
export type HealthAvailability = 'available' | 'needsInstall' | 'unavailable';
export type HealthPermission = 'granted' | 'denied' | 'undetermined';

export interface SampleRevision {
  recordId: string;
  /** A write replaces the sample of the same record and type that has a lower version. */
  version: number;
}

export interface HealthCursor {
  /** The `anchor` of the previous page. Absent on the first read. */
  anchor?: string;
  /** The earliest sample time to read when `anchor` is absent or expired. */
  since: Instant;
}

export interface PlatformSample {
  platformId: string;
  sample: HealthSample;
}

export interface HealthChanges {
  /** New and changed samples, without those that Renday wrote. */
  samples: PlatformSample[];
  deletedPlatformIds: string[];
  anchor?: string;
  hasMore: boolean;
}

/** Apple Health or Health Connect. Permission and data methods require that `getAvailability` returned `available`. */
export interface HealthPlatform {
  readonly name: HealthPlatformName;
  getAvailability(): Promise<HealthAvailability>;
  /** Apple Health hides a read denial: it reports `granted` and returns no samples. */
  getPermission(access: HealthAccess): Promise<HealthPermission>;
  /** Resolves when the system prompt closes, whatever the answer. */
  requestPermission(access: HealthAccess): Promise<void>;
  /** Opens the platform's app, or its store page when it needs installing. */
  openPlatformApp(): Promise<void>;
  /** Resolves to `invalid` when the platform refuses the value. Rejects when a retry may succeed. */
  writeSample(sample: HealthSample, revision: SampleRevision): Promise<'saved' | 'invalid'>;
  /** Also resolves when the sample does not exist. */
  deleteSample(type: HealthType, recordId: string): Promise<void>;
  /** False while the platform refuses reads: on a locked iPhone, or in the background on Android. */
  canRead(): boolean;
  readChanges(type: ReadableType, cursor: HealthCursor): Promise<HealthChanges>;
}
