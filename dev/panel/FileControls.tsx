import type { ReactElement } from 'react';

import type { PanelProps } from './controls';

export function FileControls(_props: PanelProps): ReactElement | null {
  return null;
}
