import { COUNTED_STATUSES, type DoseCounts } from '../domain/medications/dose';
import {
  isAsNeeded,
  STRENGTH_DECIMALS,
  type DosageForm,
  type Medication,
  type Schedule,
  type Strength,
} from '../domain/medications/medication';
import type { Stock } from '../domain/medications/stock';
import { formatClockTime } from '../lib/formatDates';
import { formatNumber } from '../lib/formatNumbers';
import { formatWeekdays } from './format';
import { t } from '.';

const FRACTION_GLYPHS: Partial<Record<number, string>> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** "1½" */
export function formatPillCount(count: number): string {
  const glyph = FRACTION_GLYPHS[count % 1];
  if (!glyph) return formatNumber(count, 2);
  return count < 1 ? glyph : formatNumber(Math.floor(count)) + glyph;
}

/** "800 mg" */
export function formatStrength({ dose, unit }: Strength): string | undefined {
  return dose === undefined
    ? undefined
    : [formatNumber(dose, STRENGTH_DECIMALS), unit].filter(Boolean).join(' ');
}

/** "Sevelamer 800 mg". For a past dose, pass the dose as `strength`. */
export function formatMedicationName(
  medication: Strength & { name: string },
  strength: Strength = medication,
): string {
  return [medication.name, formatStrength(strength)].filter(Boolean).join(' ');
}

/** "2 tablets", "½ tablet" */
export function formatQuantity(quantity: number, form: DosageForm): string {
  return t(`medications.quantity.${form}`, { count: Math.ceil(quantity), amount: formatPillCount(quantity) });
}

/** "2 tablets, with food" */
export function formatAmountAndNote({ form, note, perDose }: Medication, quantity = perDose): string {
  return [formatQuantity(quantity, form), note].filter(Boolean).join(', ');
}

/** "Every day", "Mon, Wed, Fri", "Every 2 weeks on Tue" or "As needed" */
export function formatScheduleDays(schedule: Schedule): string {
  if (isAsNeeded(schedule)) return t('medications.schedule.asNeeded');
  const days = formatWeekdays(schedule.days);
  if (schedule.interval)
    return t('medications.schedule.everyWeeks', { weeks: schedule.interval.weeks, days });
  return days;
}

export function formatScheduleTimes({ times }: Schedule): string {
  return times.map(formatClockTime).join(', ');
}

/** "Every day at 8:00 AM, 6:30 PM" */
export function formatSchedule(schedule: Schedule): string {
  const days = formatScheduleDays(schedule);
  if (isAsNeeded(schedule)) return days;
  return t('medications.schedule.daysAndTimes', { days, times: formatScheduleTimes(schedule) });
}

/** "5 left, about 5 days" */
export function formatStock({ pillsLeft, daysLeft }: Stock): string {
  const amount = formatPillCount(pillsLeft);
  return daysLeft === undefined || pillsLeft === 0
    ? t('medications.stock.left', { amount })
    : t('medications.stock.leftWithDays', { amount, count: daysLeft });
}

/** "Amlodipine is running low" */
export function formatLowStockTitle(name: string, { pillsLeft }: Stock): string {
  return t(pillsLeft === 0 ? 'medications.stock.outTitle' : 'medications.stock.lowTitle', { name });
}

/** "12 taken, 1 missed". Zero counts are left out. */
export function formatDoseCounts(counts: DoseCounts): string {
  const parts = COUNTED_STATUSES.filter((status) => counts[status] > 0).map((status) =>
    t(`medications.history.counts.${status}`, { count: counts[status] }),
  );
  return parts.join(', ') || t('medications.statuses.notLogged');
}
