import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyPrompt } from '../../../components/SafetyPrompt';
import { useMeasures, useQuery } from '../../../contexts/useQuery';
import { getVitalsAlert, type AlertValues } from '../../../domain/vitals/alerts';
import { formatMeasure } from '../../../i18n/format';
import { findProfile } from '../../../services/profile.service';

/** Renders nothing unless `values` holds a fever or a warning sign. */
export function VitalsPrompt({ values }: { values: AlertValues }): ReactElement | null {
  const { t } = useTranslation();
  const measures = useMeasures();
  const alert = getVitalsAlert(values, useQuery(findProfile)?.modality ?? 'none');
  if (!alert) return null;

  const temperature = values.tempC === undefined ? '' : formatMeasure(values.tempC, measures.temperature);
  const sentences = alert.reasons.map((reason) => t(`vitals.alerts.${reason}`, { temperature }));
  return <SafetyPrompt level={alert.level} reason={sentences.join(' ')} />;
}
