import type { ReactElement } from 'react';

export function LatestVitals(): ReactElement | null {
  return null;
}
