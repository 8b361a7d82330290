import { ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetCard } from '../domain/widgets/widget';
import type { WIDGET_PALETTES } from './palette';

export interface IosWidgetProps {
  /** Absent in the placeholder that WidgetKit draws before the first timeline. */
  content?: { card: WidgetCard; url: string; palettes: typeof WIDGET_PALETTES };
}

/** Babel turns this function into source text that the widget extension runs, so it can read only its arguments. */
export function IosWidgetView(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!props.content) return <Text modifiers={[containerBackground('clear', 'widget')]}>Renday</Text>;

  const card = props.content.card;
  const palette = props.content.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        frame({ maxWidth: 10000, maxHeight: 10000, alignment: 'topLeading' }),
        containerBackground(palette.surface, 'widget'),
        accessibilityElement('combine'),
        widgetURL(props.content.url),
      ]}
    >
      <Text
        modifiers={[
          font({ textStyle: 'footnote', weight: 'semibold' }),
          foregroundStyle(palette[card.tone]),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {card.title}
      </Text>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ textStyle: 'title', weight: 'bold' }),
          foregroundStyle(palette.foreground),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      >
        {card.headline}
      </Text>
      <Text
        modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(palette.foreground), lineLimit(2)]}
      >
        {card.detail}
      </Text>
      {card.fraction === undefined ? (
        <Spacer minLength={0} />
      ) : (
        <ProgressView
          value={card.fraction}
          modifiers={[progressViewStyle('linear'), tint(palette[card.tone])]}
        />
      )}
      <Text
        modifiers={[
          font({ textStyle: 'footnote' }),
          foregroundStyle(palette.muted),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {card.footer}
      </Text>
    </VStack>
  );
}
