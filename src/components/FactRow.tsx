import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';
import { useIsStacked } from './theme';

/** A read-only label and value. A missing `value` reads "Not recorded". */
export function FactRow({ label, value }: { label: string; value: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <View accessible className={cn('min-h-13 px-4 py-3', !isStacked && 'flex-row items-center gap-4')}>
      <Text tone="muted" className={cn(!isStacked && 'max-w-[60%]')}>
        {label}
      </Text>
      <Text
        variant={value ? 'label' : 'body'}
        tone={value ? 'foreground' : 'muted'}
        className={cn(!isStacked && 'flex-1 text-right')}
      >
        {value || t('common.notRecorded')}
      </Text>
    </View>
  );
}
