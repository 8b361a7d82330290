import { getPraMeaning, praEntrySchema, summarizePra, type PraEntry } from './pra';

function createEntry(percent: number, date = '2027-01-12'): PraEntry {
  return { id: date, updatedAt: '2027-01-12T12:00:00.000Z', deletedAt: null, date, percent, type: 'cPRA' };
}

describe('praEntrySchema', () => {
  it.each([0, 0.07, 57.99, 99.99, 100])('accepts percent %d', (percent) => {
    expect(praEntrySchema.safeParse(createEntry(percent)).success).toBe(true);
  });

  it.each([-1, 100.01, 99.999])('rejects percent %d', (percent) => {
    expect(praEntrySchema.safeParse(createEntry(percent)).success).toBe(false);
  });
});

describe('summarizePra', () => {
  it('returns undefined for no entries', () => {
    expect(summarizePra([])).toBeUndefined();
  });

  it('treats 0 as a result', () => {
    expect(summarizePra([createEntry(0)])).toMatchObject({ latest: { percent: 0 }, peak: { percent: 0 } });
  });

  it('returns the most recent of the highest entries as the peak', () => {
    const entries = [createEntry(42), createEntry(58, '2026-06-01'), createEntry(58, '2025-06-01')];
    expect(summarizePra(entries)?.peak.date).toBe('2026-06-01');
  });
});

describe('getPraMeaning', () => {
  it.each([
    [0, { kind: 'almostNone' }],
    [0.4, { kind: 'almostNone' }],
    [42, { kind: 'outOfHundred', donorCount: 42 }],
    [95, { kind: 'oneIn', donorCount: 20 }],
    [99.5, { kind: 'oneIn', donorCount: 200 }],
    [99.95, { kind: 'oneIn', donorCount: 2000 }],
    [99.97, { kind: 'oneIn', donorCount: 3300 }],
    [99.99, { kind: 'oneIn', donorCount: 10_000 }],
    [100, { kind: 'almostAll' }],
  ])('describes %d percent as %j', (percent, expectedMeaning) => {
    expect(getPraMeaning(percent)).toEqual(expectedMeaning);
  });
});
