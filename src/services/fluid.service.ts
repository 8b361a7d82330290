import { groupFluidByDate, sumFluidMl, type FluidEntry, type FluidTotal } from '../domain/fluid/fluid';
import { toCalendarDate, toInstantRange, type CalendarDate, type DateRange } from '../lib/dates';
import { getNow, getToday } from './clock.service';
import { getFluidLimitOn, getMeasures } from './profile.service';
import { saveRecord } from './records.service';
import type { Runtime } from './runtime';

export interface FluidDay extends FluidTotal {
  /** Newest first. */
  entries: FluidEntry[];
}

/** Logs a drink at the current time. The limit never blocks it. */
export function addFluidEntry(
  runtime: Runtime,
  ml: number,
  source: FluidEntry['source'] = 'app',
): FluidEntry {
  return saveRecord(runtime, 'fluidEntry', { at: getNow(runtime).toISOString(), ml, source });
}

function createFluidDay(runtime: Runtime, date: CalendarDate, entries: FluidEntry[]): FluidDay {
  const totalMl = sumFluidMl(entries, getMeasures(runtime).drink);
  return { date, entries, totalMl, limitMl: getFluidLimitOn(runtime, date) };
}

function listFluidEntries(runtime: Runtime, range: DateRange): FluidEntry[] {
  return runtime.records.list('fluidEntry', { ...toInstantRange(range), order: 'newestFirst' });
}

export function getFluidToday(runtime: Runtime): FluidDay {
  const today = getToday(runtime);
  return createFluidDay(runtime, today, listFluidEntries(runtime, { start: today, end: today }));
}

/** Returns the days in `range` that have entries, oldest first. A day with none is a gap, not a zero. */
export function listFluidDays(runtime: Runtime, range: DateRange): FluidDay[] {
  const entriesByDate = groupFluidByDate(listFluidEntries(runtime, range));
  return [...entriesByDate].map(([date, entries]) => createFluidDay(runtime, date, entries)).reverse();
}

/** Returns the latest `dayCount` days that have entries, newest first. */
export function listRecentFluidDays(runtime: Runtime, dayCount: number): FluidDay[] {
  const dates = new Set<CalendarDate>();
  const entries: FluidEntry[] = [];
  for (const entry of runtime.records.iterate('fluidEntry', { order: 'newestFirst' })) {
    if (dates.add(toCalendarDate(entry.at)).size > dayCount) break;
    entries.push(entry);
  }
  return [...groupFluidByDate(entries)].map(([date, dayEntries]) =>
    createFluidDay(runtime, date, dayEntries),
  );
}
