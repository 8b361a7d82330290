import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { RangeSelector, useRangeSelection } from '../../../components/RangeSelector';

export function FluidTrendCard(): ReactElement {
  const selection = useRangeSelection(7);
  return (
    <Card>
      <RangeSelector selection={selection} />
    </Card>
  );
}
