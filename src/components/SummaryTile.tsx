import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsStacked } from './theme';
import { Touchable } from './Touchable';

interface SummaryTileProps {
  title: string;
  value: string;
  caption: string;
  /** `value` is a phrase instead of a figure, and `children` is left out. */
  isEmpty: boolean;
  onPress(): void;
  /** A decorative graphic under the value, such as a progress bar or a sparkline. */
  children?: ReactNode;
}

/** One figure that opens its page. It shares a row with another tile, unless the layout is stacked. */
export function SummaryTile({
  title,
  value,
  caption,
  isEmpty,
  onPress,
  children,
}: SummaryTileProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <Touchable
      label={[title, value, caption].join(', ')}
      onPress={onPress}
      className={isStacked ? undefined : 'flex-1'}
    >
      <Card className="grow gap-1">
        <View className="-mr-1 grow flex-row items-start justify-between">
          <Text variant="label" className="shrink">
            {title}
          </Text>
          <Icon icon={ChevronRight} tone="muted" />
        </View>
        <Text variant={isEmpty ? 'label' : 'stat'}>{value}</Text>
        {children && !isEmpty ? (
          <View aria-hidden className="h-5 justify-center">
            {children}
          </View>
        ) : null}
        <Text variant="secondary">{caption}</Text>
      </Card>
    </Touchable>
  );
}
