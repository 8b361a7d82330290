import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { LISTING_STATUS_STYLES } from '../../../components/ListingStatusPill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import { isFollowUpDue, isListed, type ListingChange } from '../../../domain/transplant/listing';
import { calculateElapsedTime, type ElapsedTime } from '../../../domain/transplant/waitingTime';
import {
  formatElapsedTime,
  formatListingStatus,
  formatWaitingTimeOrigin,
} from '../../../i18n/formatTransplant';
import { formatDate } from '../../../lib/formatDates';
import type { Listing } from '../../../services/transplant/listing.service';
import { HoldDetails } from '../listing/HoldDetails';
import { StatusHeading } from '../listing/StatusHeading';
import { TintedCard } from '../listing/TintedCard';
import { PathProgress } from './TransplantPath';

interface StatusHeroProps {
  listing: Listing;
  change: ListingChange;
}

function ElapsedFigure({ elapsed, caption }: { elapsed: ElapsedTime; caption: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${formatElapsedTime(elapsed, 'long')}. ${caption}`}>
      <Text variant="hero">{formatElapsedTime(elapsed, 'short')}</Text>
      <Text variant="secondary">{caption}</Text>
    </View>
  );
}

function WaitingTimeSummary({ listing: { status, waitingTime } }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();

  if (!waitingTime) {
    return isListed(status) ? (
      <Button
        variant="tinted"
        tone={LISTING_STATUS_STYLES[status].tone}
        icon={Hourglass}
        requiresWrite
        label={t('transplant.waitingTime.set')}
        onPress={() => navigator.open('WaitingTimeForm')}
      />
    ) : null;
  }

  const { elapsed, endedOn } = waitingTime;
  const origin = formatWaitingTimeOrigin(waitingTime);
  return endedOn ? (
    <Text variant="secondary" className="border-t border-separator pt-3">
      {t('transplant.waitingTime.waited', { duration: formatElapsedTime(elapsed, 'long'), origin })}
    </Text>
  ) : (
    <ElapsedFigure elapsed={elapsed} caption={t('transplant.waitingTime.caption', { origin })} />
  );
}

function StatusBody({ listing, change }: StatusHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const description = <Text>{t(`transplant.status.${change.status}.description`)}</Text>;
  const waitingTime = <WaitingTimeSummary listing={listing} />;

  switch (change.status) {
    case 'evaluating':
      return (
        <>
          {waitingTime}
          {description}
          <PathProgress currentStep="evaluation" />
          <Button
            icon={ListChecks}
            label={t('transplant.overview.openChecklist')}
            onPress={() => navigator.open('Checklist')}
          />
        </>
      );
    case 'active':
      return (
        <>
          {!listing.waitingTime && description}
          {waitingTime}
          <Button
            tone="success"
            icon={PhoneIncoming}
            label={t('transplant.call.title')}
            onPress={() => navigator.open('TransplantCall')}
          />
        </>
      );
    case 'onHold':
      return (
        <>
          {waitingTime}
          {description}
          <HoldDetails hold={change.hold} />
          {!isFollowUpDue(change.hold, today) && (
            <Button
              tone="warning"
              label={t('transplant.hold.followUp')}
              onPress={() => navigator.open('HoldFollowUp')}
            />
          )}
        </>
      );
    case 'transplanted':
      return (
        <>
          {change.statusChangedAt < today ? (
            <ElapsedFigure
              elapsed={calculateElapsedTime(change.statusChangedAt, today)}
              caption={t('transplant.overview.sinceTransplant')}
            />
          ) : (
            <Text variant="stat">{t('transplant.overview.transplantDay')}</Text>
          )}
          {waitingTime}
        </>
      );
    default:
      return (
        <>
          {description}
          {waitingTime}
          <Button
            variant="neutral"
            requiresWrite
            label={t('transplant.listing.change')}
            onPress={() => navigator.open('ListingChangeForm')}
          />
        </>
      );
  }
}

/** The overview's first card for every status past Not started. */
export function StatusHero({ listing, change }: StatusHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const since = t('transplant.since', { date: formatDate(change.statusChangedAt) });
  return (
    <TintedCard tone={LISTING_STATUS_STYLES[change.status].tone}>
      <Touchable
        label={`${formatListingStatus(change.status)}, ${since}`}
        accessibilityHint={t('transplant.listing.title')}
        onPress={() => navigator.open('Listing')}
        className="-my-2 min-h-11 flex-row items-center gap-2 py-2"
      >
        <StatusHeading listing={listing} />
        <Icon icon={ChevronRight} tone="muted" />
      </Touchable>
      <StatusBody listing={listing} change={change} />
    </TintedCard>
  );
}
