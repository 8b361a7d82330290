const MINUS_SIGN = '−';

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(maxDecimals: number, minDecimals: number, useGrouping: boolean): Intl.NumberFormat {
  const cacheKey = `${maxDecimals}/${minDecimals}/${useGrouping}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      maximumFractionDigits: maxDecimals,
      minimumFractionDigits: minDecimals,
      useGrouping,
    });
    formatters.set(cacheKey, formatter);
  }
  return formatter;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Formats `value` in the device locale. A value that rounds to zero has no sign. */
export function formatNumber(value: number, maxDecimals = 0, minDecimals = 0): string {
  const digits = getFormatter(maxDecimals, minDecimals, true).format(Math.abs(value));
  return roundToDecimals(value, maxDecimals) < 0 ? MINUS_SIGN + digits : digits;
}

/** Adds the plus sign by hand, because Hermes on iOS has no `signDisplay`. */
export function formatSignedNumber(value: number, maxDecimals = 0): string {
  const sign = roundToDecimals(value, maxDecimals) > 0 ? '+' : '';
  return sign + formatNumber(value, maxDecimals);
}

/** Returns the text of a number field. It has no thousands separator, so editing a digit keeps it valid. */
export function formatNumberInput(value: number | undefined, maxDecimals = 0): string {
  return value === undefined ? '' : getFormatter(maxDecimals, 0, false).format(value);
}

export function getLocaleDecimalMark(): '.' | ',' {
  return formatNumber(0.5, 1).includes(',') ? ',' : '.';
}
