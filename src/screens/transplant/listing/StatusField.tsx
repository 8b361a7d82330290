import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import type { FieldBinding } from '../../../components/forms/useSchemaForm';
import { Icon } from '../../../components/Icon';
import { LISTING_STATUS_STYLES } from '../../../components/ListingStatusPill';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { LISTING_STATUSES, type ListingStatus } from '../../../domain/transplant/listing';
import { formatListingStatus } from '../../../i18n/formatTransplant';

/** The six statuses as a grid, with the meaning of the selected one below it. */
export function StatusField<Values extends FieldValues>({
  control,
  name,
}: FieldBinding<Values, ListingStatus>): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { field } = useController({ control, name });
  const selectedStatus: ListingStatus = field.value;
  return (
    <View className="gap-2">
      <View
        role="radiogroup"
        aria-label={t('transplant.listing.form.status')}
        className="flex-row flex-wrap gap-2"
      >
        {LISTING_STATUSES.map((status) => (
          <Chip
            key={status}
            label={formatListingStatus(status)}
            adornment={<Icon {...LISTING_STATUS_STYLES[status]} />}
            isSelected={status === selectedStatus}
            onPress={() => field.onChange(status)}
            className={isStacked ? 'basis-full' : 'basis-2/5'}
          />
        ))}
      </View>
      <Text variant="secondary" aria-live="polite" className="px-1">
        {t(`transplant.status.${selectedStatus}.description`)}
      </Text>
    </View>
  );
}
