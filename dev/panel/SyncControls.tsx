import type { ReactElement } from 'react';

import type { PanelProps } from './controls';

export function SyncControls(_props: PanelProps): ReactElement | null {
  return null;
}
