import type { ReactElement } from 'react';

export function VitalsScreen(): ReactElement | null {
  return null;
}
