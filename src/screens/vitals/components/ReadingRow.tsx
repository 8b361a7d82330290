import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletableRow } from '../../../components/DeletableRow';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures } from '../../../contexts/useQuery';
import { useDeleteRecord } from '../../../contexts/useWrite';
import { hasBloodPressure, type VitalReading } from '../../../domain/vitals/reading';
import { formatMeasure } from '../../../i18n/format';
import { formatBloodPressureWithUnit, formatPulse, formatSymptom } from '../../../i18n/formatVitals';
import { formatTime } from '../../../lib/formatDates';

function joinTexts(texts: (string | false | undefined)[], separator = ', '): string {
  return texts.filter(Boolean).join(separator);
}

/** Shows all of a reading, because the form that it opens is locked while the subscription is lapsed. */
export function ReadingRow({ reading }: { reading: VitalReading }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  const { weight, temperature } = useMeasures();
  const { id, takenAt, pulse, weightKg, tempC, notes, source } = reading;

  const mainValues = joinTexts([
    hasBloodPressure(reading) && formatBloodPressureWithUnit(reading),
    weightKg !== undefined && formatMeasure(weightKg, weight),
  ]);
  const otherValues = joinTexts([
    pulse !== undefined && formatPulse(pulse),
    tempC !== undefined && formatMeasure(tempC, temperature),
  ]);
  const symptoms = joinTexts(reading.symptoms.map(formatSymptom));
  const title = mainValues || otherValues || symptoms || t('common.notRecorded');
  const detailLines = [
    joinTexts([formatTime(takenAt), otherValues !== title && otherValues]),
    symptoms !== title && symptoms,
    notes,
    source === 'health' && t('vitals.readings.imported'),
  ];

  return (
    <DeletableRow
      icon={symptoms ? Stethoscope : HeartPulse}
      tone={symptoms ? 'labs' : 'vitals'}
      title={title}
      subtitle={joinTexts(detailLines, '\n')}
      requiresWrite
      onPress={() => navigator.open('VitalsForm', { readingId: id })}
      onDelete={() => deleteWithUndo('vitalReading', id, t('vitals.deleted'))}
    />
  );
}
