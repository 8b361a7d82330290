import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type IconComponent, type Tone } from './theme';

interface IllustrationProps {
  icon: IconComponent;
  tone: Tone;
}

export function Illustration({ icon, tone }: IllustrationProps): ReactElement {
  return (
    <View className={cn('size-42 items-center justify-center rounded-full', TINT_CLASSES[tone])}>
      <View className={cn('size-28 items-center justify-center rounded-full', TINT_CLASSES[tone])}>
        <Icon icon={icon} tone={tone} size={56} strokeWidth={1.75} />
      </View>
    </View>
  );
}

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-3 self-center px-2 py-8">
      <Illustration icon={icon} tone={tone} />
      <Text variant="heading" role="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
