const NO_BREAK_SPACE = '\u00a0';

/** The space between a number and a word of up to five characters: "8:00 AM", "800 mg". */
const SPACE_AFTER_NUMBER = /((?:^|\s)[+−]?(?:\d+[.,:/])*\d+) (?=[^\s\d]{1,5}(?:\s|$))/g;
/** The space before a number of up to two digits that ends a clause: "Feb 20", "Jan 5, 2027". */
const SPACE_BEFORE_NUMBER = /([^\s,]) (?=\d{1,2}(?:[,.]?$|[,.]\s))/gm;

/** Replaces spaces with no-break spaces, so that a line never separates a number from its unit or month. */
export function bindNumbers(text: string): string {
  return text
    .replace(SPACE_AFTER_NUMBER, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_BEFORE_NUMBER, `$1${NO_BREAK_SPACE}`);
}
