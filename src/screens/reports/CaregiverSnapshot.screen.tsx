import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSnapshot } from '../../services/reports/snapshot.service';
import { ReportPreview } from './components/ReportPreview';

export function CaregiverSnapshotScreen(): ReactElement {
  const { t } = useTranslation();
  return <ReportPreview title={t('reports.snapshot.title')} createReport={createSnapshot} />;
}
