import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { RangeSelector, useRangeSelection } from '../../components/RangeSelector';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useIsTablet } from '../../components/theme';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import { formatDayAndTime } from '../../i18n/format';
import { PageLayout } from '../../layouts/Page.layout';
import { TwoPaneLayout } from '../../layouts/TwoPane.layout';
import { getLatestWeight } from '../../services/vitals/latest.service';
import { getLastReading, getUrgentReading } from '../../services/vitals/readings.service';
import { getVitalsTrends } from '../../services/vitals/trends.service';
import { LogVitalsButton, VitalsEmptyState } from './components/LogVitalsControls';
import { BloodPressureCard, PulseCard, TemperatureCard } from './components/MeasureCards';
import { SymptomsCard } from './components/SymptomsCard';
import { VitalsPrompt } from './components/VitalsPrompt';
import { WeightCard } from './components/WeightCard';
import { VitalReadingsScreen } from './VitalReadings.screen';

function Trends(): ReactElement {
  const selection = useRangeSelection(30);
  const { range } = selection;
  const trends = useQuery(getVitalsTrends, range);
  return (
    <>
      <RangeSelector selection={selection} />
      <BloodPressureCard trend={trends.bloodPressure} range={range} />
      <WeightCard trend={trends.weight} range={range} />
      <PulseCard trend={trends.pulse} range={range} />
      <TemperatureCard trend={trends.temperature} range={range} />
      <SymptomsCard trends={trends.symptoms} range={range} />
    </>
  );
}

export function VitalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const isTablet = useIsTablet();
  const lastReading = useQuery(getLastReading);
  const urgentReading = useQuery(getUrgentReading);
  const latestWeight = useQuery(getLatestWeight);
  const hasReadingsLink = lastReading !== undefined && !isTablet;
  const openReadings = (): void => navigator.open('VitalReadings');

  return (
    <TwoPaneLayout detail={lastReading && <VitalReadingsScreen />}>
      <PageLayout
        isTabRoot
        title={t('vitals.title')}
        subtitle={
          lastReading
            ? t('vitals.lastReading', { time: formatDayAndTime(lastReading.takenAt, today) })
            : t('vitals.tagline')
        }
        action={
          <>
            {hasReadingsLink && (
              <IconButton icon={List} label={t('vitals.readings.title')} onPress={openReadings} />
            )}
            <LogVitalsButton isIconOnly />
          </>
        }
      >
        {urgentReading && <VitalsPrompt values={urgentReading} />}
        {lastReading || latestWeight ? <Trends /> : <VitalsEmptyState />}
        {hasReadingsLink && (
          <RowGroup>
            <Row
              icon={List}
              tone="vitals"
              title={t('vitals.readings.title')}
              subtitle={t('vitals.readings.subtitle')}
              onPress={openReadings}
            />
          </RowGroup>
        )}
      </PageLayout>
    </TwoPaneLayout>
  );
}
