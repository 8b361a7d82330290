import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnreadableRecordsBanner } from '../../components/backup/UnreadableRecordsBanner';
import { IconButton } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { useIsTablet } from '../../components/theme';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import { PageLayout } from '../../layouts/Page.layout';
import { formatDate } from '../../lib/formatDates';
import { getTrialDaysLeft } from '../../services/entitlement.service';
import { findProfile } from '../../services/profile.service';
import { DialysisAction } from './components/DialysisAction';
import { DueReminders } from './components/DueReminders';
import { FluidCard } from './components/FluidCard';
import { LastSessionRow } from './components/LastSessionRow';
import { LatestVitals } from './components/LatestVitals';
import { NextAppointmentRow } from './components/NextAppointmentRow';
import { NextDoseRow } from './components/NextDoseRow';
import { FluidTrendSection, UfTrendSection } from './components/TabletTrends';
import { TransplantCard } from './components/TransplantCard';
import { VitalsAction } from './components/VitalsAction';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const profile = useQuery(findProfile);
  const trialDaysLeft = useQuery(getTrialDaysLeft);
  const isTablet = useIsTablet();

  const subtitle =
    trialDaysLeft === undefined
      ? formatDate(today, 'longWeekdayDate')
      : t('home.trial', { date: formatDate(today, 'shortWeekdayDate'), count: trialDaysLeft });

  return (
    <PageLayout
      isTabRoot
      title={t('home.greeting', { name: profile?.displayName.split(/\s/)[0] })}
      subtitle={subtitle}
      action={
        <IconButton icon={Settings} label={t('home.settings')} onPress={() => navigator.open('Settings')} />
      }
      secondColumn={
        <>
          <UnreadableRecordsBanner />
          <DueReminders />
          <RowGroup>
            <NextDoseRow />
            <NextAppointmentRow />
            <LastSessionRow />
          </RowGroup>
          <LatestVitals />
          <TransplantCard />
          {isTablet && <UfTrendSection />}
        </>
      }
    >
      <FluidCard />
      <View className="flex-row flex-wrap gap-3">
        <DialysisAction />
        <VitalsAction />
      </View>
      {isTablet && <FluidTrendSection />}
    </PageLayout>
  );
}
