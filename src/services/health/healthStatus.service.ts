import type { HealthAccess } from '../../domain/health/sample';
import type { HealthAvailability, HealthPermission } from '../../ports/HealthPlatform';
import { defineSessionValue } from '../../storage/SessionState';
import type { Runtime } from '../runtime';
import { isAccessEnabled, isSameAccess, listEnabledAccess } from './healthSettings.service';

const availabilityValue = defineSessionValue<HealthAvailability>('healthAvailability', 'available');
const permissionsValue = defineSessionValue<{ access: HealthAccess; permission: HealthPermission }[]>(
  'healthPermissions',
  [],
);

export function getHealthAvailability(runtime: Runtime): HealthAvailability {
  return runtime.sessionState.get(availabilityValue);
}

/** Returns `undefined` when the switch is off or the platform has not been queried yet. */
export function getHealthPermission(runtime: Runtime, access: HealthAccess): HealthPermission | undefined {
  if (!isAccessEnabled(runtime, access)) return undefined;
  return runtime.sessionState.get(permissionsValue).find((entry) => isSameAccess(entry.access, access))
    ?.permission;
}

/** True when the switch is on and the platform allows it. */
export function isAccessActive(runtime: Runtime, access: HealthAccess): boolean {
  return getHealthPermission(runtime, access) === 'granted';
}

/** Queries the platform without prompting. */
export async function refreshHealthStatus(runtime: Runtime): Promise<void> {
  const { healthPlatform } = runtime.ports;
  const availability = await healthPlatform.getAvailability();
  runtime.sessionState.set(availabilityValue, availability);
  const accessList = availability === 'available' ? listEnabledAccess(runtime) : [];
  const permissions = await Promise.all(
    accessList.map(async (access) => ({ access, permission: await healthPlatform.getPermission(access) })),
  );
  runtime.sessionState.set(permissionsValue, permissions);
}

/** Prompts for the permission of `access`. The platform shows no prompt that it considers answered. */
export async function requestHealthPermission(runtime: Runtime, access: HealthAccess): Promise<void> {
  const { healthPlatform } = runtime.ports;
  if ((await healthPlatform.getAvailability()) === 'available')
    await healthPlatform.requestPermission(access);
}
