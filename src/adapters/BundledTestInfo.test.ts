import { LAB_CATALOG } from '../domain/labs/catalog';
import { BundledTestInfo } from './BundledTestInfo';

describe('BundledTestInfo', () => {
  it('describes every catalog test in every unit', async () => {
    const codes = LAB_CATALOG.flatMap(({ id, units }) => units.map(({ code }) => code ?? id));
    for (const code of codes) {
      const sentence = expect.stringMatching(/ .*\.$/);
      expect(await new BundledTestInfo().getInfo(code)).toEqual({ summary: sentence, relevance: sentence });
    }
  });

  it('has no description for an unknown code', async () => {
    expect(await new BundledTestInfo().getInfo('0000-0')).toBeUndefined();
  });
});
