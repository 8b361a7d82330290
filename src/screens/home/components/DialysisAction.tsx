import type { ReactElement } from 'react';

export function DialysisAction(): ReactElement | null {
  return null;
}
