interface PhoneNumber {
  /** Digits, after a plus sign for an international number. */
  number: string;
  extension?: string;
}

/** Phone address books wrap a copied number in invisible direction marks. */
const DIRECTION_MARKS_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION_PATTERN = /[\s,;(]*(?:extension|ext\.?|x\.?|[#,;])[\s:]*(\d{1,10})\)?$/i;
/** In "+44 (0)20 7946 0958" the zero is dialed only without the country code. */
const TRUNK_PREFIX_PATTERN = /^(\+\d{1,3})\s*\(0\)/;
const SEPARATORS_PATTERN = /[\s()[\].\u2010-\u2015-]/g;
/** From a short service number up to the E.164 maximum. */
const NUMBER_PATTERN = /^\+?\d{3,15}$/;

/** Returns `undefined` when `text` is not exactly one phone number. */
export function parsePhoneNumber(text: string): PhoneNumber | undefined {
  const visibleText = text.replace(DIRECTION_MARKS_PATTERN, '').trim();
  const extension = EXTENSION_PATTERN.exec(visibleText)?.[1];
  const number = visibleText
    .replace(EXTENSION_PATTERN, '')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(SEPARATORS_PATTERN, '');
  return NUMBER_PATTERN.test(number) ? { number, extension } : undefined;
}

/** A comma makes the dialer pause before it sends the extension. */
export function createPhoneUrl(phone: string): string {
  const parsed = parsePhoneNumber(phone);
  if (!parsed) throw new Error(`phone must be one phone number, received "${phone}"`);
  return parsed.extension ? `tel:${parsed.number},${parsed.extension}` : `tel:${parsed.number}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
