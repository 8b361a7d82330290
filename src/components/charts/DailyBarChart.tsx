import type { ReactElement } from 'react';

import type { DailyBarChartProps } from './chart';

export function DailyBarChart(_props: DailyBarChartProps): ReactElement | null {
  return null;
}
