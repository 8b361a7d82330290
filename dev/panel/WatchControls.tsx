import type { ReactElement } from 'react';

import { PanelButton, PanelSection, type PanelProps } from './controls';

export function WatchControls({ ports }: PanelProps): ReactElement {
  function sendWatchDrink(): void {
    const entryId = ports.idGenerator.createId();
    const at = ports.clock.getNow().toISOString();
    ports.watchConnection.receiveMessage(entryId, { entryId, at, ml: 100, isUndo: false });
  }

  return (
    <PanelSection title="Watch and widget">
      <PanelButton label="Watch +100" onPress={sendWatchDrink} />
      <PanelButton
        label="Widget +100"
        onPress={() => void ports.widgetHost.sendEvent({ type: 'addFluid', ml: 100 })}
      />
    </PanelSection>
  );
}
