import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineIcon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type IconComponent, type Tone } from './theme';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  /** Required for a status, so that its meaning does not depend on color. */
  icon?: IconComponent;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  return (
    <View className={cn('shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1', TINT_CLASSES[tone])}>
      {icon && <InlineIcon icon={icon} tone={tone} size={14} strokeWidth={2.4} />}
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
