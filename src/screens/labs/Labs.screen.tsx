import type { ReactElement } from 'react';

export function LabsScreen(): ReactElement | null {
  return null;
}
