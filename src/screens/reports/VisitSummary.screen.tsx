import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../lib/dates';
import { VISIT_SECTIONS } from '../../reports/visitOptions';
import { createVisitSummary } from '../../services/reports/visitSummary.service';
import type { Runtime } from '../../services/runtime';
import { ReportPreview } from './components/ReportPreview';

interface VisitSummaryScreenProps extends DateRange {
  /** Values of `VISIT_SECTIONS`, separated by commas. */
  sectionList: string;
}

export function VisitSummaryScreen({ start, end, sectionList }: VisitSummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCallback(
    (runtime: Runtime) => {
      const sections = VISIT_SECTIONS.filter((section) => sectionList.split(',').includes(section));
      return createVisitSummary(runtime, { range: { start, end }, sections });
    },
    [start, end, sectionList],
  );
  return <ReportPreview title={t('reports.visit.title')} createReport={createReport} />;
}
