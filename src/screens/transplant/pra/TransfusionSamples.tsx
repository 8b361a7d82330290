import type { ReactElement } from 'react';

import { RowGroup } from '../../../components/RowGroup';
import { useQuery } from '../../../contexts/useQuery';
import { listPendingTransfusions } from '../../../services/transplant/event.service';
import { TransfusionSampleRow } from './TransfusionSampleRow';

/** Renders nothing while no transfusion has a pending sample. */
export function TransfusionSamples({ opensSamples }: { opensSamples?: boolean }): ReactElement | null {
  const transfusions = useQuery(listPendingTransfusions);
  if (transfusions.length === 0) return null;
  return (
    <RowGroup>
      {transfusions.map((transfusion) => (
        <TransfusionSampleRow key={transfusion.id} transfusion={transfusion} opensSamples={opensSamples} />
      ))}
    </RowGroup>
  );
}
