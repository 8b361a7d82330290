import type { ReactElement } from 'react';

import type { LineChartProps } from './chart';

export function LineChart(_props: LineChartProps): ReactElement | null {
  return null;
}
