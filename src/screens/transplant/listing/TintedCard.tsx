import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Card } from '../../../components/Card';
import { useColor, type Tone } from '../../../components/theme';

const CARD_RADIUS = 24;
/** A higher opacity takes the contrast of a status pill below 4.5. */
const START_OPACITY = 0.12;

function Gradient({ tone }: { tone: Tone }): ReactElement {
  const color = useColor(tone);
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={START_OPACITY} />
            <Stop offset="1" stopColor={color} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          rx={CARD_RADIUS}
          fill={`url(#${gradientId})`}
          stroke={color}
          strokeOpacity={0.14}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

/** A card with a gradient in `tone`. A gray gradient would blend into the page, so `muted` has none. */
export function TintedCard({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <Card>
      {tone !== 'muted' && <Gradient tone={tone} />}
      {children}
    </Card>
  );
}
