import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/record';
import { t } from '../../i18n';
import { getUnitLabel } from '../../i18n/format';
import type { CalendarDate, Instant } from '../../lib/dates';
import { formatNumber, formatNumberInput, roundToDecimals } from '../../lib/formatNumbers';
import type { Bounds, Measure } from '../../lib/measures';
import { parseDecimalInput } from '../../lib/parseDecimalInput';

/** Converts a field's text to a value. A blank field gives `undefined`. */
type OptionalInput<Value> = z.ZodType<Value | undefined, string>;

export interface NumberRule extends Bounds {
  label: string;
  decimals?: number;
  unit?: string;
}

function removeUnitSuffix(text: string, unit = ''): string {
  const trimmed = text.trim();
  return unit !== '' && trimmed.toLowerCase().endsWith(unit.toLowerCase())
    ? trimmed.slice(0, -unit.length)
    : trimmed;
}

/** Returns the typed number, or the message that says why `text` breaks `rule`. */
export function checkNumberInput(text: string, rule: NumberRule): { value?: number; error?: string } {
  const { label, min, max, decimals = 0, unit } = rule;
  const result = parseDecimalInput(removeUnitSuffix(text, unit), decimals);
  switch (result.status) {
    case 'empty':
      return {};
    case 'invalid':
      return { error: t('forms.errors.notANumber', { label }) };
    case 'ambiguous':
      return { error: t('forms.errors.ambiguous', { label, text: text.trim() }) };
    case 'tooManyDecimals':
      return decimals === 0
        ? { error: t(unit ? 'forms.errors.wholeUnits' : 'forms.errors.wholeNumber', { label, unit }) }
        : { error: t('forms.errors.tooManyDecimals', { label, count: decimals }) };
    case 'valid': {
      if (result.value >= min && result.value <= max) return { value: result.value };
      const maxWithUnit = [formatNumber(max, decimals), unit].filter(Boolean).join(unit === '%' ? '' : ' ');
      return {
        error: t('forms.errors.outOfRange', { label, min: formatNumber(min, decimals), max: maxWithUnit }),
      };
    }
  }
}

export function createNumberInput(rule: NumberRule): OptionalInput<number> {
  return z.string().transform((text, context) => {
    const { value, error } = checkNumberInput(text, rule);
    if (error) context.addIssue(error);
    return value;
  });
}

export function formatMeasureInput(stored: number | undefined, measure: Measure): string {
  return formatNumberInput(
    stored === undefined ? undefined : measure.toDisplay(stored),
    measure.inputDecimals,
  );
}

/** Rounds inward, so that every value within the displayed bounds is within `bounds` once stored. */
function toDisplayBounds(bounds: Bounds, measure: Measure): Bounds {
  const factor = 10 ** measure.inputDecimals;
  return {
    min: Math.ceil(roundToDecimals(measure.toDisplay(bounds.min) * factor, 6)) / factor,
    max: Math.floor(roundToDecimals(measure.toDisplay(bounds.max) * factor, 6)) / factor,
  };
}

interface MeasureRule {
  label: string;
  measure: Measure;
  /** In the stored metric unit. */
  bounds: Bounds;
  /** The stored value that the field opened with. Unchanged text returns it with no conversion loss. */
  initialValue?: number;
}

/** Takes text in the patient's unit and gives the stored metric value. */
export function createMeasureInput({
  label,
  measure,
  bounds,
  initialValue,
}: MeasureRule): OptionalInput<number> {
  const rule = {
    label,
    ...toDisplayBounds(bounds, measure),
    decimals: measure.inputDecimals,
    unit: getUnitLabel(measure),
  };
  return z.string().transform((text, context) => {
    if (text === formatMeasureInput(initialValue, measure)) return initialValue;
    const { value, error } = checkNumberInput(text, rule);
    if (error) context.addIssue(error);
    return value === undefined ? undefined : measure.toStored(value);
  });
}

export function createTextInput(label: string, maxLength = MAX_NAME_LENGTH): OptionalInput<string> {
  return z
    .string()
    .trim()
    .max(maxLength, t('forms.errors.tooLong', { label, maxLength: formatNumber(maxLength) }))
    .transform((text) => (text === '' ? undefined : text));
}

export function createNoteInput(label = t('forms.notes')): OptionalInput<string> {
  return createTextInput(label, MAX_NOTE_LENGTH);
}

export function requireInput<Value>(label: string, input: OptionalInput<Value>): z.ZodType<Value, string> {
  return input.transform((value, context) => {
    if (value !== undefined) return value;
    context.addIssue(t('forms.errors.required', { label }));
    return z.NEVER;
  });
}

/** Accepts a calendar date or an instant up to `getLatest()`, which is read when the form is submitted. */
export function createPastInput(label: string, getLatest: () => CalendarDate | Instant): z.ZodString {
  return z
    .string()
    .min(1, t('forms.errors.required', { label }))
    .refine((value) => value <= getLatest(), t('forms.errors.futureDate', { label }));
}
