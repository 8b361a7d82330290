import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListingStatusPill } from '../../../components/ListingStatusPill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import type { ListingChange } from '../../../domain/transplant/listing';
import type { WaitingTime } from '../../../domain/transplant/waitingTime';
import {
  formatElapsedTime,
  formatListingStatus,
  formatWaitingTimeOrigin,
} from '../../../i18n/formatTransplant';
import { formatDate } from '../../../lib/formatDates';
import { getListing } from '../../../services/transplant/listing.service';
import { countAttentionItems } from '../../../services/transplant/overview.service';

interface StatusSummaryProps {
  change: ListingChange;
  /** Absent when the time has stopped or has no start date. */
  waitingTime: WaitingTime | undefined;
}

function StatusSummary({
  change: { status, statusChangedAt },
  waitingTime,
}: StatusSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const attentionCount = useQuery(countAttentionItems);

  const attentionText =
    attentionCount > 0 ? t('transplant.overview.attentionCount', { count: attentionCount }) : undefined;
  const caption = waitingTime
    ? t('transplant.waitingTime.caption', { origin: formatWaitingTimeOrigin(waitingTime) })
    : t('transplant.overview.statusSince', { date: formatDate(statusChangedAt) });
  const spokenParts = [
    t('transplant.title'),
    formatListingStatus(status),
    waitingTime && formatElapsedTime(waitingTime.elapsed, 'long'),
    caption,
    attentionText,
  ];

  return (
    <Touchable label={spokenParts.filter(Boolean).join(', ')} onPress={() => navigator.open('Transplant')}>
      <Card className="gap-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="label">{t('transplant.title')}</Text>
            <ListingStatusPill status={status} />
          </View>
          <Icon icon={ChevronRight} tone="muted" />
        </View>
        <View>
          {waitingTime && <Text variant="stat">{formatElapsedTime(waitingTime.elapsed, 'short')}</Text>}
          <Text variant="secondary">{caption}</Text>
        </View>
        {attentionText ? (
          <View className="mt-1 flex-row items-center gap-2 border-t border-separator pt-3">
            <Icon icon={TriangleAlert} tone="warning" size={18} />
            <Text variant="caption" tone="warning" className="flex-1">
              {attentionText}
            </Text>
          </View>
        ) : null}
      </Card>
    </Touchable>
  );
}

/** Appears once the status is past Not started. */
export function TransplantCard(): ReactElement | null {
  const { currentChange, waitingTime } = useQuery(getListing);
  if (!currentChange || currentChange.status === 'notStarted') return null;
  return (
    <StatusSummary change={currentChange} waitingTime={waitingTime?.endedOn ? undefined : waitingTime} />
  );
}
