import fc from 'fast-check';

import { truncateText, wrapText } from './textMetrics';

const BOX = { width: 60, fontSize: 10 };

describe('wrapText', () => {
  it('returns lines that join to the original text', () => {
    const texts = fc.string({
      unit: fc.oneof(fc.constantFrom(' ', '\n', 'word'), fc.string({ unit: 'grapheme' })),
    });
    fc.assert(
      fc.property(texts, (text) => wrapText(text, BOX).join('') === text),
      { seed: 1 },
    );
  });

  it('breaks between words and at line feeds', () => {
    expect(wrapText('alpha bravo\n\nend', BOX)).toEqual(['alpha ', 'bravo\n', '\n', 'end']);
  });

  it('breaks a word that is wider than the box', () => {
    expect(wrapText('W'.repeat(8), BOX)).toEqual(['WWWWWW', 'WW']);
  });

  it('keeps a joined emoji on one line', () => {
    expect(wrapText('👩‍👩‍👧👩‍👩‍👧', BOX)).toEqual(['👩‍👩‍👧', '👩‍👩‍👧']);
  });
});

describe('truncateText', () => {
  it('returns text that fits unchanged', () => {
    expect(truncateText('alpha', BOX, 1, () => '…')).toBe('alpha');
  });

  it('makes room for a suffix that counts the omitted characters', () => {
    expect(truncateText('W'.repeat(10), BOX, 1, (count) => `+${count}`)).toBe('WWWW+6');
  });
});
