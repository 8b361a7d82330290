import type { ReactElement } from 'react';

export function SetupScreen(): ReactElement | null {
  return null;
}
