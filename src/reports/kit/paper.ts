/** Sizes are in points. */
const PAPERS = {
  letter: { name: 'letter', width: 612, height: 792 },
  a4: { name: 'a4', width: 595, height: 842 },
} as const;

export type Paper = (typeof PAPERS)[keyof typeof PAPERS];

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPaper(regionCode = 'US'): Paper {
  return LETTER_REGION_CODES.includes(regionCode) ? PAPERS.letter : PAPERS.a4;
}
