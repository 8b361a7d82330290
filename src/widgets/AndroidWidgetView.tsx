import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { describeWidgetCard, type QuickAmount, type WidgetCard } from '../domain/widgets/widget';
import { toAppUrl, type WidgetPalette } from './palette';

export const ADD_FLUID_ACTION = 'ADD_FLUID';

const PROGRESS_STEP_COUNT = 100;

// react-native-android-widget calls these components as plain functions, so they use no hooks.

function ProgressBar({ card, palette }: { card: WidgetCard; palette: WidgetPalette }): ReactElement {
  const filledSteps = Math.round((card.fraction ?? 0) * PROGRESS_STEP_COUNT);
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 8,
        flexDirection: 'row',
        borderRadius: 4,
        backgroundColor: palette.inset,
      }}
    >
      <FlexWidget
        style={{
          flex: filledSteps,
          width: 0,
          height: 8,
          borderRadius: 4,
          backgroundColor: palette[card.tone],
        }}
      />
      <FlexWidget style={{ flex: PROGRESS_STEP_COUNT - filledSteps, width: 0, height: 8 }} />
    </FlexWidget>
  );
}

function QuickButton({ amount, palette }: { amount: QuickAmount; palette: WidgetPalette }): ReactElement {
  return (
    <FlexWidget
      clickAction={ADD_FLUID_ACTION}
      clickActionData={{ ml: amount.ml }}
      accessibilityLabel={amount.accessibleName}
      style={{
        flex: 1,
        width: 0,
        height: 48,
        borderRadius: 24,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.accentTint,
      }}
    >
      <TextWidget
        text={amount.label}
        maxLines={1}
        style={{ fontFamily: 'Inter-SemiBold', fontSize: 16, color: palette.accent }}
      />
    </FlexWidget>
  );
}

export function AndroidWidgetView({
  card,
  palette,
}: {
  card: WidgetCard;
  palette: WidgetPalette;
}): ReactElement {
  const secondaryStyle = { fontFamily: 'Inter-Regular', fontSize: 14, color: palette.muted };
  const hasButtons = card.quickAmounts !== undefined;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: toAppUrl(card.link) }}
      accessibilityLabel={describeWidgetCard(card)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: 24,
        justifyContent: 'space-between',
        backgroundColor: palette.surface,
      }}
    >
      <TextWidget
        text={hasButtons ? `${card.title} · ${card.footer}` : card.title}
        maxLines={1}
        truncate="END"
        style={{ fontFamily: 'Inter-SemiBold', fontSize: 14, color: palette[card.tone] }}
      />
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextWidget
          text={card.headline}
          maxLines={1}
          style={{ fontFamily: 'Inter-Bold', fontSize: 24, color: palette.foreground }}
        />
        <TextWidget text={card.detail} maxLines={2} truncate="END" style={secondaryStyle} />
      </FlexWidget>
      {card.fraction !== undefined && <ProgressBar card={card} palette={palette} />}
      {hasButtons ? (
        <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 8 }}>
          {card.quickAmounts?.map((amount) => (
            <QuickButton key={amount.ml} amount={amount} palette={palette} />
          ))}
        </FlexWidget>
      ) : (
        <TextWidget text={card.footer} maxLines={1} truncate="END" style={secondaryStyle} />
      )}
    </FlexWidget>
  );
}
