import { z } from 'zod';

import {
  HEALTH_TYPES,
  READABLE_TYPES,
  type HealthAccess,
  type HealthType,
  type ReadableType,
} from '../../domain/health/sample';
import { instantSchema } from '../../domain/record';
import type { HealthCursor } from '../../ports/HealthPlatform';
import { defineDeviceValue, type DeviceValue } from '../../storage/DeviceState';
import type { Runtime } from '../runtime';
import { clearSkippedSamples } from './skippedSamples.service';

const accessSchema = z.union([
  z.object({ direction: z.literal('write'), type: z.enum(HEALTH_TYPES) }),
  z.object({ direction: z.literal('read'), type: z.enum(READABLE_TYPES) }),
]);
const cursorSchema = z.object({ anchor: z.string().optional(), since: instantSchema }).optional();

export const enabledAccessValue = defineDeviceValue('healthAccess', z.array(accessSchema), []);

export function getCursorValue(type: ReadableType): DeviceValue<HealthCursor | undefined> {
  return defineDeviceValue(`healthCursor/${type}`, cursorSchema, undefined);
}

export function getCollectionName(type: HealthType): 'fluidEntry' | 'vitalReading' {
  return type === 'water' ? 'fluidEntry' : 'vitalReading';
}

export function isSameAccess(left: HealthAccess, right: HealthAccess): boolean {
  return left.direction === right.direction && left.type === right.type;
}

export function listEnabledAccess(runtime: Runtime): HealthAccess[] {
  return runtime.deviceState.get(enabledAccessValue);
}

export function isAccessEnabled(runtime: Runtime, access: HealthAccess): boolean {
  return listEnabledAccess(runtime).some((enabled) => isSameAccess(enabled, access));
}

export function isHealthSyncEnabled(runtime: Runtime): boolean {
  return listEnabledAccess(runtime).length > 0;
}

/** Subscribes the change queue to the collections that an enabled write switch needs, and to no other. */
function updateQueueSubscription(runtime: Runtime, accessList = listEnabledAccess(runtime)): void {
  const names = accessList
    .filter(({ direction }) => direction === 'write')
    .map(({ type }) => getCollectionName(type));
  if (names.length > 0) runtime.changeQueues.enable('health', [...new Set(names)]);
  else runtime.changeQueues.disable('health');
}

/** Subscribes before it stores a switch as on, so an interruption cannot leave a switch on that queues nothing. */
export function enableAccess(runtime: Runtime, access: HealthAccess): void {
  if (isAccessEnabled(runtime, access)) return;
  const accessList = [...listEnabledAccess(runtime), access];
  updateQueueSubscription(runtime, accessList);
  runtime.deviceState.set(enabledAccessValue, accessList);
}

export function disableAccess(runtime: Runtime, access: HealthAccess): void {
  const accessList = listEnabledAccess(runtime).filter((enabled) => !isSameAccess(enabled, access));
  runtime.deviceState.set(enabledAccessValue, accessList);
  if (access.direction === 'read') runtime.deviceState.set(getCursorValue(access.type), undefined);
  updateQueueSubscription(runtime);
}

/** Discards the read positions, which are valid only on the phone that issued them. */
export function resetHealthAnchors(runtime: Runtime): void {
  READABLE_TYPES.forEach((type) => runtime.deviceState.set(getCursorValue(type), undefined));
}

/** Turns every switch off and leaves the platform's data as it is. A read in progress stores nothing. */
export function disableHealthSync(runtime: Runtime): void {
  runtime.deviceState.set(enabledAccessValue, undefined);
  resetHealthAnchors(runtime);
  clearSkippedSamples(runtime);
  updateQueueSubscription(runtime);
}
