import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { Hold } from '../../../domain/transplant/listing';
import { formatDate } from '../../../lib/formatDates';

/** Renders nothing for a hold with no recorded details. */
export function HoldDetails({ hold = {} }: { hold: Hold | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const details = [
    { label: t('transplant.hold.reason'), value: hold.reason },
    { label: t('transplant.hold.liftCondition'), value: hold.liftCondition },
    { label: t('transplant.hold.followUpOn'), value: hold.followUpOn && formatDate(hold.followUpOn) },
  ].filter(({ value }) => value !== undefined);

  if (details.length === 0) return null;
  return (
    <View className="gap-2.5 rounded-2xl border border-separator bg-surface px-3.5 py-3">
      {details.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="secondary">{label}</Text>
          <Text>{value}</Text>
        </View>
      ))}
    </View>
  );
}
