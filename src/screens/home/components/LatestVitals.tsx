import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryTile } from '../../../components/SummaryTile';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures, useQuery, useToday } from '../../../contexts/useQuery';
import { formatDayAndTime, formatMeasure } from '../../../i18n/format';
import { formatBloodPressure } from '../../../i18n/formatVitals';
import type { Instant } from '../../../lib/dates';
import { getLatestBloodPressure, getLatestWeight } from '../../../services/vitals/latest.service';

interface VitalTileProps {
  title: string;
  latest: { value: string; takenAt: Instant } | undefined;
}

function VitalTile({ title, latest }: VitalTileProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  return (
    <SummaryTile
      title={title}
      value={latest?.value ?? t('vitals.home.notLogged')}
      caption={latest ? formatDayAndTime(latest.takenAt, today) : t('vitals.home.seeVitals')}
      isEmpty={!latest}
      onPress={() => navigator.open('Vitals')}
    />
  );
}

export function LatestVitals(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const measures = useMeasures();
  const pressure = useQuery(getLatestBloodPressure);
  const weight = useQuery(getLatestWeight);
  return (
    <View className={cn('gap-3', !isStacked && 'flex-row')}>
      <VitalTile
        title={t('vitals.measures.bloodPressure')}
        latest={pressure && { value: formatBloodPressure(pressure), takenAt: pressure.takenAt }}
      />
      <VitalTile
        title={t('vitals.measures.weightKg')}
        latest={weight && { value: formatMeasure(weight.weightKg, measures.weight), takenAt: weight.takenAt }}
      />
    </View>
  );
}
