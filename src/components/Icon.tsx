import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TINT_CLASSES, useColor, type ColorToken, type IconComponent, type Tone } from './theme';

interface IconProps {
  icon: IconComponent;
  tone?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the text or the control beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  tone = 'foreground',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const color = useColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

const MAX_INLINE_ICON_SCALE = 1.5;

/** An icon within a line of text. It grows with the text. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={size * Math.min(fontScale, MAX_INLINE_ICON_SCALE)} />;
}

export function IconTile({ icon, tone }: { icon: IconComponent; tone: Tone }): ReactElement {
  return (
    <View className={cn('size-10 items-center justify-center rounded-xl', TINT_CLASSES[tone])}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}
