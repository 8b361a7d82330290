import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, useIsStacked, type IconComponent, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'accessibleName' | 'onPress' | 'requiresWrite' | 'isBusy'>;
  /** Announces the banner to a screen reader when it appears. */
  isAlert?: boolean;
}

export function Banner({ icon, tone, title, message, action, isAlert = false }: BannerProps): ReactElement {
  const isStacked = useIsStacked();
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={cn(
        'gap-x-3 rounded-3xl px-4 py-3',
        TINT_CLASSES[tone],
        isStacked ? 'items-start gap-y-1' : 'flex-row items-center',
      )}
    >
      <Icon icon={icon} tone={tone} />
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" tone={tone === 'foreground' ? 'muted' : tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          variant="plain"
          tone={tone === 'foreground' ? 'accent' : tone}
          className={cn('px-0', !isStacked && 'max-w-[36%]')}
          {...action}
        />
      )}
    </View>
  );
}
