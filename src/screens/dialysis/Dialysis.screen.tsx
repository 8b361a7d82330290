import type { ReactElement } from 'react';

export function DialysisScreen(): ReactElement | null {
  return null;
}
