import { findCatalogTest } from '../../domain/labs/catalog';
import type { LabTest } from '../../domain/labs/lab';
import { t } from '../../i18n';

function listSearchTerms(test: LabTest): string[] {
  const catalogId = findCatalogTest(test.id)?.id;
  const aliases = catalogId ? t(`labs.tests.${catalogId}.aliases`).split(', ') : [];
  return [test.name, ...aliases].map((term) => term.toLowerCase());
}

/** An exact name or alias comes first, so that "K" lists potassium before Kt/V. */
export function searchLabTests(tests: readonly LabTest[], query: string): LabTest[] {
  const text = query.trim().toLowerCase();
  const exactMatches = tests.filter((test) => listSearchTerms(test).includes(text));
  const wordMatches = tests.filter((test) =>
    listSearchTerms(test).some(
      (term) => term.startsWith(text) || term.includes(` ${text}`) || term.includes(`(${text}`),
    ),
  );
  return [...new Set([...exactMatches, ...wordMatches])];
}
