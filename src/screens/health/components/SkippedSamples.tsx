import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMeasures, useQuery, useToday } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import type { HealthSample } from '../../../domain/health/sample';
import { formatDayAndTime, formatMeasure } from '../../../i18n/format';
import { formatBloodPressureWithUnit, formatPulse } from '../../../i18n/formatVitals';
import { clearSkippedSamples, listSkippedSamples } from '../../../services/health/skippedSamples.service';
import { useHealthPlatform } from '../useHealthPlatform';

export function SkippedSamples(): ReactElement | null {
  const { t } = useTranslation();
  const { platform } = useHealthPlatform();
  const runWrite = useWrite();
  const today = useToday();
  const measures = useMeasures();
  const skippedSamples = useQuery(listSkippedSamples);
  if (skippedSamples.length === 0) return null;

  function formatValue(sample: HealthSample): string {
    if (sample.type === 'bloodPressure') return formatBloodPressureWithUnit(sample);
    if (sample.type === 'pulse') return formatPulse(sample.value);
    return formatMeasure(sample.value, measures[sample.type === 'water' ? 'drink' : sample.type]);
  }

  return (
    <>
      <SectionHeader title={t('health.skipped.title')} />
      <RowGroup>
        {skippedSamples.map(({ key, direction, sample }) => (
          <Row
            key={key}
            icon={TriangleAlert}
            tone="warning"
            title={`${t(`health.types.${sample.type}`)} ${formatValue(sample)}`}
            subtitle={`${formatDayAndTime(sample.at, today)}\n${t(`health.skipped.${direction}`, { platform })}`}
          />
        ))}
        <Button
          variant="plain"
          label={t('health.skipped.clear')}
          onPress={() => runWrite({ write: clearSkippedSamples })}
        />
      </RowGroup>
    </>
  );
}
