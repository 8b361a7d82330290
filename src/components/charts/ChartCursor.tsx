import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { findNearestIndex } from '../../lib/charts/scale';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** The readout stays after the finger lifts, so that a tap is enough to read it. */
const READOUT_TIMEOUT_MS = 3000;
/** A larger readout would not fit between the plot and the top of its card. */
const MAX_READOUT_FONT_SCALE = 1.5;

export interface Readout {
  title: string;
  lines: string[];
}

/** A horizontal position at which the cursor can rest. */
export interface CursorStop {
  x: number;
  getReadout(): Readout;
}

interface ChartCursorProps {
  summary: string;
  /** Ordered from left to right. */
  stops: readonly CursorStop[];
  plotWidth: number;
}

function ReadoutBubble({ readout, position }: { readout: Readout; position: number }): ReactElement {
  // The two spacers move the bubble with the cursor and keep it inside the chart at either end.
  return (
    <View className="absolute inset-x-0 bottom-full flex-row">
      <View style={{ flexGrow: position }} />
      <View className="shrink rounded-xl bg-foreground px-3 py-1.5">
        <Text variant="secondary" tone="surface" maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
          {readout.title}
        </Text>
        <Text
          variant="caption"
          tone="surface"
          maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
          className="tabular-nums"
        >
          {readout.lines.join('\n')}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

/** Covers the plot. It shows the value under a finger, and gives a screen reader the summary and each value. */
export function ChartCursor({ summary, stops, plotWidth }: ChartCursorProps): ReactElement {
  const { t } = useTranslation();
  const [cursor, setCursor] = useState<{ index: number; isReleased?: boolean }>();
  const stop = cursor && stops[cursor.index];
  const readout = stop?.getReadout();
  useAnnouncement(readout && [readout.title, ...readout.lines].join(', '));

  useEffect(() => {
    if (!cursor?.isReleased) return;
    const timer = setTimeout(() => setCursor(undefined), READOUT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [cursor]);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const positions = stops.map(({ x }) => x);
    setCursor({ index: findNearestIndex(positions, nativeEvent.locationX) });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const index = (cursor?.index ?? stops.length) + (nativeEvent.actionName === 'earlier' ? -1 : 1);
    setCursor({ index: Math.max(0, Math.min(index, stops.length - 1)) });
  }

  return (
    <>
      {stop && readout && (
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <View className="absolute top-0 bottom-2 w-px bg-foreground" style={{ left: stop.x - 0.5 }} />
          <ReadoutBubble readout={readout} position={stop.x / plotWidth} />
        </View>
      )}
      <View
        accessible
        role="img"
        aria-label={summary}
        accessibilityActions={[
          { name: 'earlier', label: t('charts.earlierValue') },
          { name: 'later', label: t('charts.laterValue') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setCursor((current) => current && { ...current, isReleased: true })}
        onResponderTerminate={() => setCursor(undefined)}
        className="absolute inset-0"
      />
    </>
  );
}
