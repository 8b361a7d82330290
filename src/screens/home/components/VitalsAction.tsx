import type { ReactElement } from 'react';

export function VitalsAction(): ReactElement | null {
  return null;
}
