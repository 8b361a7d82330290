import { z } from 'zod';

import { defineDeviceValue } from '../../storage/DeviceState';
import type { Runtime } from '../runtime';

/** "Show details in reminders". It is `undefined` until the switch has been offered or set. */
export const showDetailsValue = defineDeviceValue('showReminderDetails', z.boolean().optional(), undefined);

export function areDetailsShown(runtime: Runtime): boolean {
  return runtime.deviceState.get(showDetailsValue) === true;
}

export function wereDetailsOffered(runtime: Runtime): boolean {
  return runtime.deviceState.get(showDetailsValue) !== undefined;
}

/** A privacy control, so it also works while lapsed. */
export function setDetailsShown(runtime: Runtime, isShown: boolean): void {
  runtime.deviceState.set(showDetailsValue, isShown);
}
