import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../../components/Icon';
import type { IconComponent, Tone } from '../../../components/theme';

interface TimelineMarkerProps {
  icon: IconComponent;
  tone: Tone;
  isFirst: boolean;
  isLast: boolean;
}

/** A row's `leading` icon, joined by a line to the rows above and below. */
export function TimelineMarker({ icon, tone, isFirst, isLast }: TimelineMarkerProps): ReactElement {
  return (
    <View className="items-center gap-1 self-stretch">
      <View className={cn('w-0.5 flex-1', !isFirst && 'bg-separator')} />
      <IconTile icon={icon} tone={tone} />
      <View className={cn('w-0.5 flex-1', !isLast && 'bg-separator')} />
    </View>
  );
}
