import { z } from 'zod';

import { checkNumberInput } from '../../../components/forms/inputSchemas';
import { t } from '../../../i18n';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { Bounds } from '../../../lib/measures';

export const PILL_DECIMALS = 2;

const GLYPH_FRACTIONS: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };
/** One digit on each side of the slash, so that `11/2` is refused instead of read as 5.5 or 1.5. */
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d)\s*[/⁄]\s*([1-9])$/;

/** Rewrites `1 1/2` and `1½` as a decimal. Other text is returned as it is. */
function convertFraction(text: string): string {
  const expanded = text.replace(/[¼½¾]/, (glyph) => ` ${GLYPH_FRACTIONS[glyph]}`).trim();
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(expanded) ?? [];
  if (numerator === undefined) return text;
  return formatNumberInput(Number(whole) + Number(numerator) / Number(denominator), PILL_DECIMALS);
}

/** Accepts whole pills, halves and quarters, typed as decimals or fractions. A blank gives `undefined`. */
export function createPillCountInput(label: string, bounds: Bounds): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    const { value, error } = checkNumberInput(convertFraction(text), {
      label,
      ...bounds,
      decimals: PILL_DECIMALS,
    });
    if (error) context.addIssue(error);
    else if (value !== undefined && value % 0.25 !== 0)
      context.addIssue(t('medications.form.quarters', { label }));
    return value;
  });
}
