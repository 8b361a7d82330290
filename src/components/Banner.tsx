import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { InlineIcon } from './Icon';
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
    // The opaque base gives the tint the same color on the page as in a sheet.
    <View role={isAlert ? 'alert' : undefined} className="rounded-3xl bg-surface">
      <View
        className={cn(
          'gap-x-3 gap-y-1 rounded-3xl px-4 py-3',
          TINT_CLASSES[tone],
          !isStacked && 'flex-row items-center',
        )}
      >
        <InlineIcon icon={icon} tone={tone} size={20} />
        <View className={isStacked ? 'items-start' : 'flex-1 flex-row flex-wrap items-center gap-x-3'}>
          <View className={isStacked ? 'self-stretch' : 'shrink grow basis-44'}>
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
              className="min-h-11 px-0"
              {...action}
            />
          )}
        </View>
      </View>
    </View>
  );
}
