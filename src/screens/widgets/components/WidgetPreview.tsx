import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { describeWidgetCard, type WidgetCard } from '../../../domain/widgets/widget';

/** Shows in the app what a widget shows now. */
export function WidgetPreview({ card, isWide }: { card: WidgetCard; isWide: boolean }): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View
      accessible
      role="img"
      aria-label={describeWidgetCard(card)}
      className={cn(
        'min-h-36 grow justify-between gap-2 rounded-3xl bg-surface p-4',
        isWide || isStacked ? 'basis-full' : 'basis-2/5',
      )}
    >
      <Text variant="caption" tone={card.tone}>
        {card.title}
      </Text>
      <View>
        <Text variant={isWide ? 'title' : 'stat'}>{card.headline}</Text>
        <Text variant="secondary" tone="foreground" numberOfLines={2}>
          {card.detail}
        </Text>
      </View>
      {card.fraction !== undefined && (
        <ProgressBar label={card.title} fraction={card.fraction} tone={card.tone} />
      )}
      <Text variant="secondary">{card.footer}</Text>
    </View>
  );
}
