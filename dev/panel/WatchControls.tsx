import type { ReactElement } from 'react';

import type { PanelProps } from './controls';

export function WatchControls(_props: PanelProps): ReactElement | null {
  return null;
}
