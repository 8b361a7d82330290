import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './Icon';
import { Text } from './Text';
import { useIsStacked, type IconComponent, type Tone } from './theme';

export interface Point {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

/** Short explanations with an icon each, for a sheet or a card that supplies the padding. */
export function PointList({ points }: { points: readonly Point[] }): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View className="gap-4">
      {points.map(({ icon, tone, title, message }) => (
        <View key={title} accessible className="flex-row gap-3">
          {!isStacked && <IconTile icon={icon} tone={tone} />}
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            <Text variant="secondary">{message}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
