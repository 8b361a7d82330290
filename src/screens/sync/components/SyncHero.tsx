import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TINT_CLASSES, type IconComponent, type Tone } from '../../../components/theme';

interface SyncHeroProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  /** The page's main button. */
  children: ReactNode;
}

export function SyncHero({ icon, tone, title, message, children }: SyncHeroProps): ReactElement {
  return (
    <Card className="gap-4 pt-5">
      <View className="items-center gap-1">
        <View className={`mb-2 rounded-full p-3 ${TINT_CLASSES[tone]}`}>
          <View className={`rounded-full p-4 ${TINT_CLASSES[tone]}`}>
            <Icon icon={icon} tone={tone} size={36} strokeWidth={1.75} />
          </View>
        </View>
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-md text-center">
          {message}
        </Text>
      </View>
      <View className="w-full max-w-sm self-center">{children}</View>
    </Card>
  );
}
