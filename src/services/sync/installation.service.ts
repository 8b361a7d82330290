import { z } from 'zod';

import { defineDeviceValue } from '../../storage/DeviceState';
import { defineSessionValue } from '../../storage/SessionState';
import { forgetMirroredEvents } from '../appointments/calendarReconciler';
import { resetHealthAnchors } from '../health/healthSettings.service';
import type { Reconciler } from '../reconcile/reconciler';
import type { Runtime } from '../runtime';
import { createRandomId } from './syncKey';
import { syncCursorValue } from './syncState';

const INSTALLATION_ID_KEY = 'installationId';

const installationIdValue = defineDeviceValue(INSTALLATION_ID_KEY, z.string().optional(), undefined);
const verifiedIdValue = defineSessionValue<string | undefined>('verifiedInstallationId', undefined);

/** Forgets the state that described the phone that the backup came from. */
function resetRestoredState(runtime: Runtime): void {
  runtime.deviceState.set(syncCursorValue, undefined);
  forgetMirroredEvents(runtime);
  resetHealthAnchors(runtime);
}

/**
 * Returns the id that names this installation's files. A phone backup copies the store but not the id's mirror
 * in the keychain, so a mismatch means that the store was restored, and this phone gets a new id.
 */
export async function resolveInstallationId(runtime: Runtime): Promise<string> {
  const { ports, deviceState, sessionState } = runtime;
  let id = deviceState.get(installationIdValue);
  if (id !== undefined && id === sessionState.get(verifiedIdValue)) return id;

  if (id === undefined || id !== (await ports.secretStore.get(INSTALLATION_ID_KEY))) {
    if (id !== undefined) resetRestoredState(runtime);
    id = createRandomId(ports.cipher);
    await ports.secretStore.set(INSTALLATION_ID_KEY, id, { isDeviceOnly: true });
    deviceState.set(installationIdValue, id);
  }
  sessionState.set(verifiedIdValue, id);
  return id;
}

/** Runs before the other reconcilers, so that none of them uses the state of another phone. */
export const installationReconciler: Reconciler = {
  name: 'installation',
  topics: [],
  reconcile: async (runtime) => void (await resolveInstallationId(runtime)),
};
