import type { ReactElement } from 'react';

import type { PanelProps } from './controls';

export function CalendarControls(_props: PanelProps): ReactElement | null {
  return null;
}
