import Droplet from 'lucide-react-native/icons/droplet';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { LISTING_STATUS_STYLES } from '../../../components/ListingStatusPill';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { formatBloodType } from '../../../i18n/formatTransplant';
import { PageLayout } from '../../../layouts/Page.layout';
import { findProfile } from '../../../services/profile.service';
import { getListing, getTransplant } from '../../../services/transplant/listing.service';
import { HoldDetails } from './HoldDetails';
import { ListingTimeline } from './ListingTimeline';
import { StatusHeading } from './StatusHeading';
import { TintedCard } from './TintedCard';
import { WaitingTimeSection } from './WaitingTimeSection';

function DetailRows(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { centerName, centerPhone, centerAddress } = useQuery(getTransplant);
  const { bloodType, allergies } = useQuery(findProfile) ?? {};
  const centerLines = [centerPhone, centerAddress].filter(Boolean);
  const medicalLines = [
    bloodType && formatBloodType(bloodType),
    allergies && t('transplant.medical.allergySummary', { allergies }),
  ].filter(Boolean);

  return (
    <RowGroup>
      <Row
        icon={Hospital}
        tone="success"
        title={centerName ?? t('transplant.center.title')}
        subtitle={centerLines.join('\n') || t('transplant.center.addHint')}
        requiresWrite
        onPress={() => navigator.open('TransplantCenterForm')}
      />
      <Row
        icon={Droplet}
        tone="vitals"
        title={t('transplant.medical.title')}
        subtitle={medicalLines.join('\n') || t('common.notRecorded')}
        requiresWrite
        onPress={() => navigator.open('MedicalDetailsForm')}
      />
    </RowGroup>
  );
}

export function ListingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const listing = useQuery(getListing);

  return (
    <PageLayout
      title={t('transplant.listing.title')}
      subtitle={t('transplant.listing.subtitle')}
      secondColumn={
        <>
          <SectionHeader title={t('transplant.listing.timeline')} />
          <ListingTimeline />
          <SectionHeader title={t('transplant.listing.details')} />
          <DetailRows />
        </>
      }
    >
      <TintedCard tone={LISTING_STATUS_STYLES[listing.status].tone}>
        <StatusHeading listing={listing} />
        <Text>{t(`transplant.status.${listing.status}.description`)}</Text>
        <HoldDetails hold={listing.currentChange?.hold} />
        <Button
          requiresWrite
          label={t('transplant.listing.change')}
          onPress={() => navigator.open('ListingChangeForm')}
        />
      </TintedCard>
      {listing.period && <WaitingTimeSection waitingTime={listing.waitingTime} />}
    </PageLayout>
  );
}
