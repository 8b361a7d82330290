import { getLocaleDecimalMark } from './formatNumbers';

export type DecimalParseResult =
  { status: 'valid'; value: number } | { status: 'empty' | 'invalid' | 'ambiguous' | 'tooManyDecimals' };

/** Code points of the digit zero in the Arabic, Persian, Devanagari, Bengali and full-width scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

/** One separator followed by three digits, such as `1,500`: a thousands separator or a decimal mark. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeInput(text: string): string {
  return text
    .replace(/[\s'’\u066c\u061c\u200e\u200f]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/[\u066b．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[^\d.,+-]/g, toAsciiDigit);
}

function createResult(
  sign: number,
  whole: string,
  fraction: string,
  maxDecimals: number,
): DecimalParseResult {
  if (fraction.replace(/0+$/, '').length > maxDecimals) return { status: 'tooManyDecimals' };
  const magnitude = Number(`0${whole.replace(/[.,]/g, '')}.${fraction}`);
  return { status: 'valid', value: magnitude === 0 ? 0 : sign * magnitude };
}

/**
 * Parses a typed number. A point or a comma is the decimal mark, a leading zero is optional and spaces are
 * ignored. In `1,500` and `1.500` the separator groups thousands when `maxDecimals` is 0 or when it differs
 * from `localeDecimalMark`.
 */
export function parseDecimalInput(
  text: string,
  maxDecimals: number,
  localeDecimalMark: '.' | ',' = getLocaleDecimalMark(),
): DecimalParseResult {
  const normalized = normalizeInput(text);
  if (normalized === '') return { status: 'empty' };

  const sign = normalized.startsWith('-') ? -1 : 1;
  const digits = normalized.replace(/^[+-]/, '');

  const hasDecimalMarkBeforeThreeDigits =
    maxDecimals > 0 && SINGLE_GROUP_PATTERN.exec(digits)?.[1] === localeDecimalMark;
  if (hasDecimalMarkBeforeThreeDigits && maxDecimals < 3) return { status: 'ambiguous' };

  const grouped = hasDecimalMarkBeforeThreeDigits ? null : GROUPED_PATTERN.exec(digits);
  if (grouped) return createResult(sign, grouped[1] ?? '', grouped[3] ?? '', maxDecimals);

  const ungrouped = UNGROUPED_PATTERN.exec(digits);
  if (ungrouped) return createResult(sign, ungrouped[1] ?? '', ungrouped[2] ?? '', maxDecimals);

  return { status: 'invalid' };
}
