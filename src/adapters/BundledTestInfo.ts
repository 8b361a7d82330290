import { LAB_CATALOG } from '../domain/labs/catalog';
import { t } from '../i18n';
import type { TestDescription, TestInfo } from '../ports/TestInfo';

/** Serves the text that ships with the app, so a lookup needs no network. */
export class BundledTestInfo implements TestInfo {
  async getInfo(code: string): Promise<TestDescription | undefined> {
    const test = LAB_CATALOG.find(({ id, units }) => id === code || units.some((unit) => unit.code === code));
    return (
      test && { summary: t(`labs.tests.${test.id}.summary`), relevance: t(`labs.tests.${test.id}.relevance`) }
    );
  }
}
