import type { ReactElement } from 'react';

export function TransplantCard(): ReactElement | null {
  return null;
}
