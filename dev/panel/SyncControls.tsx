import type { ReactElement } from 'react';

import { CONNECTION_MODES } from '../fakes/FakeConnection';
import { REFUSAL_REASONS } from '../fakes/FakeRemoteStorage';
import { SAMPLE_RECOVERY_CODE, syncSampleDevice } from '../scenarios/sync';
import { PanelButton, PanelChoice, PanelSection, type PanelProps } from './controls';

export function SyncControls({ ports }: PanelProps): ReactElement {
  const { remoteStorage } = ports;
  return (
    <>
      <PanelChoice
        title="Sync connection"
        values={CONNECTION_MODES}
        initialValue={remoteStorage.connection.mode}
        onChange={(mode) => {
          remoteStorage.connection.mode = mode;
        }}
      />
      <PanelChoice
        title="Sync refusal"
        values={REFUSAL_REASONS}
        initialValue={remoteStorage.refusalReason}
        onChange={(reason) => {
          remoteStorage.refusalReason = reason;
        }}
      />
      <PanelSection title={`Sync server (sample code ${SAMPLE_RECOVERY_CODE})`}>
        <PanelButton label="Sync another device" onPress={() => void syncSampleDevice(ports)} />
        <PanelButton label="Empty the server" onPress={() => remoteStorage.files.clear()} />
      </PanelSection>
    </>
  );
}
