import type { ReactElement } from 'react';

export function MedsScreen(): ReactElement | null {
  return null;
}
