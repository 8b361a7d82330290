import { z } from 'zod';

import { checkNumberInput, createNoteInput, createPastInput } from '../../../components/forms/inputSchemas';
import {
  COMPARATORS,
  MAX_LAB_DECIMALS,
  SAMPLE_TIMINGS,
  type Comparator,
  type LabResult,
  type LabTest,
} from '../../../domain/labs/lab';
import { getEntryBounds } from '../../../domain/labs/units';
import { t } from '../../../i18n';
import type { CalendarDate } from '../../../lib/dates';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { LabDraw, LabEntry } from '../../../services/labs/labDraw.service';

const entryValuesSchema = z.object({
  testId: z.string(),
  name: z.string(),
  /** The number with its comparator, such as `<5`. */
  text: z.string(),
  unit: z.string(),
  timing: z.enum(SAMPLE_TIMINGS).nullable(),
});

type EntryValues = z.infer<typeof entryValuesSchema>;

export interface DrawValues {
  drawnAt: CalendarDate;
  entries: EntryValues[];
  note: string;
}

export function createEntryValues(test: LabTest, result?: LabResult): EntryValues {
  return {
    testId: test.id,
    name: test.name,
    text: (result?.comparator ?? '') + formatNumberInput(result?.value, MAX_LAB_DECIMALS),
    unit: result?.unit ?? test.unit,
    timing: result?.timing ?? null,
  };
}

export function splitComparator(text: string): { comparator?: Comparator; digits: string } {
  const trimmed = text.trim();
  const comparator = COMPARATORS.find((symbol) => trimmed.startsWith(symbol));
  return { comparator, digits: comparator ? trimmed.slice(1) : trimmed };
}

/** A blank field gives neither an entry nor an error. */
export function parseEntry({ testId, name, text, unit, timing }: EntryValues): {
  entry?: LabEntry;
  error?: string;
} {
  const { comparator, digits } = splitComparator(text);
  const { value, error } = checkNumberInput(digits, {
    label: name,
    unit,
    decimals: MAX_LAB_DECIMALS,
    ...getEntryBounds(testId, unit),
  });
  if (value !== undefined) return { entry: { testId, value, unit, comparator, timing: timing ?? undefined } };
  return { error: error ?? (comparator && t('forms.errors.required', { label: name })) };
}

export function createDrawSchema(today: CalendarDate): z.ZodType<LabDraw, DrawValues> {
  const entries = z.array(entryValuesSchema).transform((values, context) => {
    const parsed = values.map(parseEntry);
    parsed.forEach(({ error }, index) => {
      if (error) context.addIssue({ code: 'custom', message: error, path: [index, 'text'] });
    });
    if (parsed.every(({ entry, error }) => !entry && !error)) {
      context.addIssue({ code: 'custom', message: t('labs.form.noValues'), path: [0, 'text'] });
    }
    return parsed.flatMap(({ entry }) => entry ?? []);
  });
  return z.object({
    drawnAt: createPastInput(t('labs.form.date'), () => today),
    entries,
    note: createNoteInput(),
  });
}
