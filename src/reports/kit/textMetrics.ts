/**
 * Neither print engine reports text sizes, so pagination uses upper bounds. The widths, in em, are those of
 * DejaVu Sans, which is about 12% wider than the Helvetica and Roboto that phones use.
 */
const CHARACTERS_BY_WIDTH: [widthEm: number, characters: string][] = [
  [0.34, " \u00a0\u202fijlIJ.,:;'’/\\|"],
  [0.42, 'frt()[]-!'],
  [0.56, 'cszL?"“”*_°'],
  [0.64, '0123456789abdeghknopquvxyEFPSTY${}'],
  [0.79, 'ABCDGHKNOQRUVXZ&'],
  [0.87, 'wM#+−<=>^~'],
  [1, 'mW%@…'],
];
const WIDTHS_EM = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([widthEm, characters]) =>
    Array.from(characters, (character) => [character, widthEm] as const),
  ),
);
/** Covers accented letters, CJK and other scripts. */
const OTHER_WIDTH_EM = 1.1;
const SYMBOL_WIDTH_EM = 1.4;
const SYMBOL_PATTERN = /[\u2030-\u2bff\ud800-\udbff]/;
const BOLD_WIDTH_RATIO = 1.17;

/** One character with the accents, variation selectors, skin tones and joined emoji that follow it. */
const CLUSTER_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\ufe0f\u{1f3fb}-\u{1f3ff}]|\u200d[^]){0,8}/gu;

export interface TextBox {
  /** In CSS pixels, like `fontSize`. */
  width: number;
  fontSize: number;
  isBold?: boolean;
}

function getWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      WIDTHS_EM.get(character) ?? (SYMBOL_PATTERN.test(character) ? SYMBOL_WIDTH_EM : OTHER_WIDTH_EM);
  }
  return widthEm;
}

export function splitCharacters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/**
 * Returns at least as many lines as a browser needs for `text` with `overflow-wrap: anywhere`.
 * Each line keeps its trailing space or line feed, so joining the lines gives `text` back.
 */
export function wrapText(text: string, { width, fontSize, isBold }: TextBox): string[] {
  const maxWidthEm = width / fontSize / (isBold ? BOLD_WIDTH_RATIO : 1);
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineWidthEm = 0;
  }

  for (const token of text.match(/[^ \n]+| +|\n/g) ?? []) {
    const isSpace = token === '\n' || token.startsWith(' ');
    const tokenWidthEm = getWidthEm(token);
    if (!isSpace && line !== '' && lineWidthEm + tokenWidthEm > maxWidthEm) endLine();

    if (isSpace || tokenWidthEm <= maxWidthEm) {
      line += token;
      lineWidthEm += tokenWidthEm;
    } else {
      for (const character of splitCharacters(token)) {
        if (line !== '' && lineWidthEm + getWidthEm(character) > maxWidthEm) endLine();
        line += character;
        lineWidthEm += getWidthEm(character);
      }
    }
    if (token === '\n') endLine();
  }
  return line === '' ? lines : [...lines, line];
}

export function collapseWhitespace(text: string): string {
  return text.replace(/[ \t\r\n\f\v\u2028\u2029]+/g, ' ').trim();
}

/** Shortens `text` to `maxLineCount` lines. `formatSuffix` receives the number of characters that were cut. */
export function truncateText(
  text: string,
  box: TextBox,
  maxLineCount: number,
  formatSuffix: (omittedCount: number) => string,
): string {
  const lines = wrapText(text, box);
  if (lines.length <= maxLineCount) return text;

  const totalCount = splitCharacters(text).length;
  const kept = splitCharacters(lines.slice(0, maxLineCount).join(''));
  const createText = (): string => kept.join('').trimEnd() + formatSuffix(totalCount - kept.length);
  while (kept.length > 0 && wrapText(createText(), box).length > maxLineCount) kept.pop();
  return createText();
}
