import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColor, type ColorToken } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. A greater value fills the ring. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorToken;
  /** 270 leaves an opening at the bottom. */
  arcDegrees?: 270 | 360;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  arcDegrees = 360,
  children,
}: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * arcDegrees) / 360;
  const filledLength = Math.min(1, fraction) * arcLength;

  const animatedLength = useSharedValue(filledLength);
  useEffect(() => {
    animatedLength.set(withTiming(filledLength, { duration: 300 }));
  }, [animatedLength, filledLength]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength - animatedLength.get(),
    strokeOpacity: animatedLength.get() > 0 ? 1 : 0,
  }));

  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
    strokeDasharray: [arcLength, 2 * circumference],
    transform: `rotate(${arcDegrees === 360 ? -90 : 135} ${center} ${center})`,
  } as const;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={useColor('inset')} />
          <AnimatedCircle {...circleProps} stroke={useColor(color)} animatedProps={animatedProps} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
