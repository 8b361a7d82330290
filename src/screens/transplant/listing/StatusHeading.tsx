import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingStatusPill } from '../../../components/ListingStatusPill';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../lib/formatDates';
import type { Listing } from '../../../services/transplant/listing.service';

export function StatusHeading({ listing: { status, currentChange } }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink grow flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <ListingStatusPill status={status} />
      {currentChange && (
        <Text variant="secondary">
          {t('transplant.since', { date: formatDate(currentChange.statusChangedAt) })}
        </Text>
      )}
    </View>
  );
}
