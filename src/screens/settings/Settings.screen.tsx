import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notices } from '../../components/profile/Notices';
import { SubscriptionRow } from '../../components/profile/SubscriptionRow';
import { formatUnitList } from '../../components/profile/UnitsFields';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useNavigator } from '../../contexts/navigator';
import { useMeasures, useQuery } from '../../contexts/useQuery';
import { formatMeasure } from '../../i18n/format';
import { PageLayout } from '../../layouts/Page.layout';
import { findProfile } from '../../services/profile.service';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const profile = useQuery(findProfile);
  const { drink } = useMeasures();
  if (!profile) return null;

  const limitText = profile.fluidLimitMl
    ? t('settings.fluidLimit.perDay', { limit: formatMeasure(profile.fluidLimitMl, drink) })
    : t('settings.fluidLimit.none');

  return (
    <PageLayout title={t('settings.title')}>
      <SectionHeader title={t('settings.sections.profile')} />
      <RowGroup>
        <Row
          icon={UserRound}
          title={t('settings.profile.name')}
          subtitle={profile.displayName}
          requiresWrite
          onPress={() => navigator.open('ProfileForm')}
        />
        <Row
          icon={RefreshCw}
          tone="dialysis"
          title={t('settings.profile.modality')}
          subtitle={t(`common.modality.${profile.modality}`)}
          requiresWrite
          onPress={() => navigator.open('ProfileForm')}
        />
      </RowGroup>

      <SectionHeader title={t('settings.sections.tracking')} />
      <RowGroup>
        <Row
          icon={Ruler}
          tone="meds"
          title={t('settings.units.title')}
          subtitle={formatUnitList(profile)}
          requiresWrite
          onPress={() => navigator.open('UnitsForm')}
        />
        <Row
          icon={Droplet}
          title={t('settings.fluidLimit.title')}
          subtitle={limitText}
          requiresWrite
          onPress={() => navigator.open('FluidLimitForm')}
        />
      </RowGroup>

      <SectionHeader title={t('settings.sections.app')} />
      <RowGroup>
        <Row
          icon={Bell}
          tone="warning"
          title={t('reminders.title')}
          subtitle={t('settings.remindersSubtitle')}
          onPress={() => navigator.open('Reminders')}
        />
        <SubscriptionRow />
      </RowGroup>

      <SectionHeader title={t('settings.sections.notices')} />
      <Notices />
    </PageLayout>
  );
}
