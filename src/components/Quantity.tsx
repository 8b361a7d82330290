import type { ReactElement } from 'react';

import { Text } from './Text';
import type { Tone } from './theme';

interface QuantityProps {
  value: string;
  unit?: string;
  variant?: 'hero' | 'stat' | 'label';
  tone?: Tone;
}

/** A formatted number followed by its unit in smaller, muted text. */
export function Quantity({ value, unit, variant = 'label', tone }: QuantityProps): ReactElement {
  return (
    <Text variant={variant} tone={tone} className="tabular-nums">
      {value}
      {unit ? (
        <Text variant={variant === 'hero' ? 'body' : 'secondary'} tone="muted" className="tracking-normal">
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}
