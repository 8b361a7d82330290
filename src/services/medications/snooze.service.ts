import { z } from 'zod';

import { instantSchema } from '../../domain/record';
import { DAY_MS, MINUTE_MS, type Instant } from '../../lib/dates';
import { defineDeviceValue } from '../../storage/DeviceState';
import { getNow } from '../clock.service';
import type { Runtime } from '../runtime';

const SNOOZE_DURATION_MS = 10 * MINUTE_MS;

/** The time of each snoozed dose's next reminder, by dose id. */
export const snoozesValue = defineDeviceValue('doseSnoozes', z.record(z.string(), instantSchema), {});

export function getSnoozes(runtime: Runtime): Readonly<Record<string, Instant>> {
  return runtime.deviceState.get(snoozesValue);
}

/** A snooze that is still running keeps its time, so a repeat changes nothing. It also works while lapsed. */
export function snoozeDoses(runtime: Runtime, doseIds: readonly string[]): void {
  const nowMs = getNow(runtime).getTime();
  const snoozes = Object.fromEntries(
    Object.entries(getSnoozes(runtime)).filter(([, until]) => Date.parse(until) > nowMs - DAY_MS),
  );
  for (const doseId of doseIds) {
    const until = snoozes[doseId];
    if (until === undefined || Date.parse(until) <= nowMs) {
      snoozes[doseId] = new Date(nowMs + SNOOZE_DURATION_MS).toISOString();
    }
  }
  runtime.deviceState.set(snoozesValue, snoozes);
}
