import { z } from 'zod';

import { checkNumberInput } from '../../../components/forms/inputSchemas';
import { t } from '../../../i18n';
import { formatDuration } from '../../../i18n/format';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { Bounds } from '../../../lib/measures';

export interface DurationText {
  hours: string;
  minutes: string;
}

export function formatDurationInput(totalMinutes: number | undefined): DurationText {
  if (totalMinutes === undefined) return { hours: '', minutes: '' };
  return {
    hours: formatNumberInput(Math.floor(totalMinutes / 60)),
    minutes: formatNumberInput(totalMinutes % 60),
  };
}

/** Gives whole minutes. Either box can hold the whole duration, as 3.5 hours or as 210 minutes. */
export function createDurationInput(
  label: string,
  bounds: Bounds,
): z.ZodType<number | undefined, DurationText> {
  const unboundedRule = { label, min: -Infinity, max: Infinity };
  const outOfRangeMessage = t('forms.errors.outOfRange', {
    label,
    min: formatDuration(bounds.min),
    max: formatDuration(bounds.max),
  });

  return z.object({ hours: z.string(), minutes: z.string() }).transform((text, context) => {
    const hours = checkNumberInput(text.hours, { ...unboundedRule, decimals: 2 });
    const minutes = checkNumberInput(text.minutes, unboundedRule);
    const error = hours.error ?? minutes.error;
    if (error) context.addIssue(error);
    if (error || (hours.value === undefined && minutes.value === undefined)) return undefined;

    const totalMinutes = Math.round((hours.value ?? 0) * 60 + (minutes.value ?? 0));
    const hasNegativePart = Math.min(hours.value ?? 0, minutes.value ?? 0) < 0;
    if (hasNegativePart || totalMinutes < bounds.min || totalMinutes > bounds.max) {
      context.addIssue(outOfRangeMessage);
    }
    return totalMinutes;
  });
}
