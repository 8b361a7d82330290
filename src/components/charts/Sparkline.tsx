import type { ReactElement } from 'react';

import type { Tone } from '../theme';
import type { LinePoint } from './chart';

export function Sparkline(_props: {
  points: readonly LinePoint[];
  tone: Tone;
  height?: number;
}): ReactElement | null {
  return null;
}
