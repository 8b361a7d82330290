import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../lib/dates';
import { VISIT_SECTIONS } from '../../reports/visitOptions';
import { createVisitSummary } from '../../services/reports/visitSummary.service';
import { ReportPreview } from './components/ReportPreview';
import type { CreateReport } from './useReport';

interface VisitSummaryScreenProps extends DateRange {
  /** Values of `VISIT_SECTIONS`, separated by commas. */
  sectionList: string;
}

export function VisitSummaryScreen({ start, end, sectionList }: VisitSummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCallback<CreateReport>(
    (runtime, task) => {
      const sections = VISIT_SECTIONS.filter((section) => sectionList.split(',').includes(section));
      return createVisitSummary(runtime, { range: { start, end }, sections }, task);
    },
    [start, end, sectionList],
  );
  // The key discards the report or the failure of earlier options, so that Share cannot send an excluded section.
  return (
    <ReportPreview
      key={`${start}/${end}/${sectionList}`}
      title={t('reports.visit.title')}
      createReport={createReport}
    />
  );
}
