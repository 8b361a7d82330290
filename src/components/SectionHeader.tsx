import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1.5 pt-1.5">
      <Text variant="label" role="heading" className="shrink">
        {title}
      </Text>
      {aside ? (
        <Text variant="secondary" className="shrink tabular-nums">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
