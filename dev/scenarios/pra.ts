import type { DialysisKind } from '../../src/domain/profile/profile';
import { SAMPLE_SCHEDULE_ID, type SampleInterval } from '../../src/domain/transplant/sample';
import { addCalendarDays, addCalendarMonths } from '../../src/lib/dates';
import type { Scenario } from './scenario';

type SeededResult = [daysAgo: number, percent: number, note?: string];

const RESULTS: Record<DialysisKind, SeededResult[]> = {
  pdManual: [
    [700, 12],
    [592, 12],
    [431, 58, 'after a transfusion'],
    [330, 54],
    [137, 46],
    [28, 42],
  ],
  pdCycler: [[61, 0]],
  homeHd: [
    [590, 98.4],
    [420, 99.5],
    [240, 99.98],
    [66, 99.95],
  ],
  clinicHd: [
    [600, 0],
    [410, 0],
    [225, 8],
    [45, 6.5],
  ],
};

/** One patient is due soon, one is overdue, one is up to date and one has no reminder. */
const SCHEDULES: Partial<Record<DialysisKind, { intervalMonths: SampleInterval; daysUntilDue: number }>> = {
  pdManual: { intervalMonths: 1, daysUntilDue: 3 },
  homeHd: { intervalMonths: 3, daysUntilDue: -5 },
  clinicHd: { intervalMonths: 1, daysUntilDue: 19 },
};

export function seedPra({ modality, today, dates, saveRecord }: Scenario): void {
  for (const [daysAgo, percent, note] of RESULTS[modality]) {
    saveRecord('praEntry', { date: addCalendarDays(today, -daysAgo), percent, type: 'cPRA', note });
  }

  const schedule = SCHEDULES[modality];
  if (!schedule) return;
  const { intervalMonths, daysUntilDue } = schedule;
  const firstDueOn = addCalendarDays(today, daysUntilDue);
  saveRecord('sampleSchedule', { id: SAMPLE_SCHEDULE_ID, intervalMonths, firstDueOn, startsOn: today });

  const sampleCount = Math.ceil(dates.length / 30 / intervalMonths);
  for (let index = 1; index <= sampleCount; index += 1) {
    saveRecord('antibodySample', { sentOn: addCalendarMonths(firstDueOn, -index * intervalMonths) });
  }
}
