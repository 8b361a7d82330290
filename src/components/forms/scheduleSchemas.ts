import { z } from 'zod';

import { t } from '../../i18n';
import type { ClockTime } from '../../lib/dates';

export function createWeekdaysInput(): z.ZodType<number[], number[]> {
  return z.array(z.number()).min(1, t('forms.errors.noWeekdays'));
}

export function createTimesInput(): z.ZodType<ClockTime[], ClockTime[]> {
  return z
    .array(z.string())
    .min(1, t('forms.errors.noTimes'))
    .transform((times) => [...new Set(times)].sort());
}
