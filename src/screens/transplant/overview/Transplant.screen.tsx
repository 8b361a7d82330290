import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LapsedBanner } from '../../../components/LapsedBanner';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { hasListingEnded, type ListingStatus } from '../../../domain/transplant/listing';
import { PageLayout } from '../../../layouts/Page.layout';
import { getListing, getTransplant } from '../../../services/transplant/listing.service';
import { getSampleStatus } from '../../../services/transplant/sample.service';
import { ChecklistTile } from '../checklist/ChecklistTile';
import { CoordinatorCard } from '../coordinator/CoordinatorCard';
import { StopRemindersToggle } from '../listing/StopRemindersToggle';
import { TransplantReviewRows } from '../listing/TransplantReviewRows';
import { PraTile } from '../pra/PraTile';
import { SampleRow } from '../pra/SampleRow';
import { AttentionSection } from './AttentionSection';
import { StatusHero } from './StatusHero';
import { TransplantPath } from './TransplantPath';

function ReviewSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <SectionHeader title={t('transplant.listingEnd.reviewTitle')} />
        <Text variant="secondary" className="px-1.5">
          {t('transplant.listingEnd.reviewHint')}
        </Text>
      </View>
      <TransplantReviewRows />
    </>
  );
}

function LinkRows({ status }: { status: ListingStatus }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isSampleUnderAttention = useQuery(getSampleStatus).needsAttention;
  return (
    <RowGroup>
      {!isSampleUnderAttention && <SampleRow />}
      {(status === 'evaluating' || status === 'onHold') && (
        <Row
          icon={PhoneIncoming}
          tone="success"
          title={t('transplant.call.title')}
          subtitle={t('transplant.overview.callHint')}
          onPress={() => navigator.open('TransplantCall')}
        />
      )}
      <Row
        icon={MessageCircle}
        tone="success"
        title={t('careTeam.events.title')}
        subtitle={t('transplant.overview.eventsHint')}
        onPress={() => navigator.open('TransplantEvents')}
      />
      <Row
        icon={ClipboardList}
        tone="success"
        title={t('transplant.listing.title')}
        subtitle={t('transplant.overview.listingHint')}
        onPress={() => navigator.open('Listing')}
      />
    </RowGroup>
  );
}

export function TransplantScreen(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const listing = useQuery(getListing);
  const { centerName } = useQuery(getTransplant);
  const { status, currentChange } = listing;

  return (
    <PageLayout
      title={t('transplant.title')}
      subtitle={centerName}
      secondColumn={
        <>
          <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
            <ChecklistTile />
            <PraTile />
          </View>
          <CoordinatorCard />
          <LinkRows status={status} />
        </>
      }
    >
      <LapsedBanner />
      {currentChange && status !== 'notStarted' ? (
        <StatusHero listing={listing} change={currentChange} />
      ) : (
        <TransplantPath />
      )}
      {status === 'transplanted' && <ReviewSection />}
      {hasListingEnded(status) && (
        <RowGroup>
          <StopRemindersToggle />
        </RowGroup>
      )}
      <NotificationBanner />
      <AttentionSection status={status} />
    </PageLayout>
  );
}
