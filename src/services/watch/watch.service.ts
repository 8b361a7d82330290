import { z } from 'zod';

import { FLUID_ENTRY_BOUNDS_ML, listQuickAmountsMl } from '../../domain/fluid/fluid';
import { createIntegerSchema } from '../../domain/record';
import type { WatchContext, WatchMessage } from '../../domain/watch/watch';
import { getUnitLabel } from '../../i18n/format';
import { toInstantRange } from '../../lib/dates';
import { defineDeviceValue } from '../../storage/DeviceState';
import { getNow } from '../clock.service';
import { isLapsed } from '../entitlement.service';
import { getFluidToday } from '../fluid.service';
import { getMeasures, isSetupComplete } from '../profile.service';
import { deleteRecord, saveRecord } from '../records.service';
import type { Runtime } from '../runtime';

const DEFAULT_AMOUNT_ML = 100;

export const complicationAmountValue = defineDeviceValue(
  'complicationAmountMl',
  createIntegerSchema(FLUID_ENTRY_BOUNDS_ML),
  DEFAULT_AMOUNT_ML,
);

/** The latest imported message ids, oldest first. */
export const acknowledgedIdsValue = defineDeviceValue('watchAcknowledgedIds', z.array(z.string()), []);

export function getComplicationAmountMl(runtime: Runtime): number {
  return runtime.deviceState.get(complicationAmountValue);
}

export function setComplicationAmountMl(runtime: Runtime, ml: number): void {
  runtime.deviceState.set(complicationAmountValue, ml);
}

/** Safe to repeat: the watch's id is the record id, and a tombstone keeps a deleted drink deleted. */
export function applyWatchMessage(runtime: Runtime, { entryId, at, ml, isUndo }: WatchMessage): void {
  const entry = { id: entryId, at, ml, source: 'watch' as const };
  if (runtime.records.getVersion('fluidEntry', entryId)) {
    if (isUndo) deleteRecord(runtime, 'fluidEntry', entryId);
  } else if (isUndo) {
    const now = getNow(runtime).toISOString();
    runtime.records.merge('fluidEntry', { ...entry, updatedAt: now, deletedAt: now });
  } else {
    saveRecord(runtime, 'fluidEntry', entry);
  }
}

export function buildWatchContext(runtime: Runtime): WatchContext {
  const { date, totalMl, limitMl = 0 } = getFluidToday(runtime);
  const { from, to } = toInstantRange({ start: date, end: date });
  const { drink } = getMeasures(runtime);
  return {
    totalMl,
    limitMl,
    dayStartMs: Date.parse(from),
    dayEndMs: Date.parse(to),
    isPaused: !isSetupComplete(runtime) || isLapsed(runtime),
    unitLabel: getUnitLabel(drink),
    unitsPerMl: drink.toDisplay(1),
    unitDecimals: drink.displayDecimals,
    quickAmountsMl: listQuickAmountsMl(drink),
    complicationAmountMl: getComplicationAmountMl(runtime),
    acknowledgedIds: runtime.deviceState.get(acknowledgedIdsValue),
  };
}
