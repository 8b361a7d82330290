import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Scale } from '../../lib/charts/scale';
import { createStepPath, type Step } from '../../lib/charts/steps';
import { useColor, type Tone } from '../theme';
import type { Plot } from './plot';

interface ReferenceLineProps {
  plot: Plot;
  steps: readonly Step[];
  toX: Scale;
  tone: Tone;
}

/** A dashed step line. The library's reference lines cannot change value along the axis. */
export function ReferenceLine({ plot, steps, toX, tone }: ReferenceLineProps): ReactElement {
  const color = useColor(tone);
  return (
    <View className="absolute top-0 left-0">
      <Svg width={plot.width} height={plot.height}>
        <Path
          d={createStepPath(steps, toX, plot.toY)}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray={[4, 4]}
        />
      </Svg>
    </View>
  );
}
