import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyPrompt } from '../../../components/SafetyPrompt';
import type { LabResult, LabValue } from '../../../domain/labs/lab';
import { formatLabResult } from '../../../i18n/formatLabs';
import { formatDate } from '../../../lib/formatDates';

export function PotassiumPrompt({
  result,
}: {
  result: LabValue & Pick<LabResult, 'testId' | 'drawnAt'>;
}): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(result.drawnAt, 'monthDay');
  return (
    <SafetyPrompt
      level="careTeam"
      reason={t('labs.urgentPotassium', { date, result: formatLabResult(result) })}
    />
  );
}
