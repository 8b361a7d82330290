import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FILL_CLASSES, type Tone } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const percent = Math.floor(Math.min(1, fraction) * 100);
  const fillClass = tone === 'warning' ? 'bg-warning-fill' : FILL_CLASSES[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-separator"
    >
      <View className={cn('h-full rounded-full', fillClass)} style={{ width: `${percent}%` }} />
    </View>
  );
}
