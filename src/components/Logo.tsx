import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColor } from './theme';

// The paths of `assets/icon/mark.svg`.
const RING_TRACK_PATH = 'M286 772A320 320 0 1 1 738 772';
const RING_FILL_PATH = 'M286 772A320 320 0 1 1 802 411';
const DROP_PATH =
  'M552 338C456 362 376 456 376 574C376 674 436 744 522 744C590 744 642 700 642 642C642 602 616 584 588 574C568 567 556 558 556 540C556 524 566 515 582 506C608 491 618 468 612 440C605 406 586 378 574 348C570 338 562 335 552 338ZM420 580A13 13 0 0 1 446 580C446 622 466 658 500 672A13 13 0 0 1 490 696C446 678 420 632 420 580Z';

/** The app icon, with the same colors in both themes. Decorative. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const markColor = useColor('on-brand');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={260} fill={useColor('brand')} />
        <G fill="none" stroke={markColor} strokeWidth={76} strokeLinecap="round">
          <Path d={RING_TRACK_PATH} opacity={0.4} />
          <Path d={RING_FILL_PATH} />
        </G>
        <Path d={DROP_PATH} fill={markColor} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
