import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { TINT_CLASSES, useColor, type Tone } from '../../../components/theme';

const TILE_OFFSETS = [8, 24, 40];

/** A decorative drawing of a report page. */
export function ReportThumbnail({ tone, hasChart }: { tone: Tone; hasChart: boolean }): ReactElement {
  const color = useColor(tone);
  const paperColor = useColor('surface');
  const textColor = useColor('muted');
  return (
    <View aria-hidden className={cn('h-28 w-22 items-center justify-center rounded-2xl', TINT_CLASSES[tone])}>
      <Svg width={62} height={82} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect width={62} height={82} rx={6} fill={paperColor} />
        <Path d="M10 12h22" stroke={color} strokeWidth={4} />
        {TILE_OFFSETS.map((x) => (
          <Rect key={x} x={x} y={20} width={14} height={12} rx={3} fill={color} opacity={0.25} />
        ))}
        {hasChart ? (
          <Path d="M10 53l8-7 8 4 9-9 8 7 9-5" stroke={color} strokeWidth={2.5} />
        ) : (
          <Path d="M9 41h14M35 41h12M9 57h20" stroke={color} strokeWidth={2.5} />
        )}
        <Path
          d={hasChart ? 'M9 64h44M9 72h30' : 'M9 48h19M35 48h18M9 64h44M9 72h34'}
          stroke={textColor}
          strokeWidth={2.5}
          opacity={0.35}
        />
      </Svg>
    </View>
  );
}
