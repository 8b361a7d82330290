import type { ReactElement } from 'react';

import { PanelChoice, type PanelProps } from './controls';

export function FileControls({ ports: { fileSharing } }: PanelProps): ReactElement {
  return (
    <PanelChoice
      title="Files and sharing"
      values={['succeed', 'cancel', 'fail']}
      initialValue={fileSharing.behavior}
      onChange={(behavior) => {
        fileSharing.behavior = behavior;
      }}
    />
  );
}
