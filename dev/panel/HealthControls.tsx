import type { ReactElement } from 'react';

import { reconcileHealth } from '../../src/services/health/healthReconciler';
import { getRuntime } from '../../src/services/runtime';
import type { FakeHealthPlatform } from '../fakes/FakeHealthPlatform';
import { PanelButton, PanelChoice, PanelSection, type PanelProps } from './controls';

type FakeSettings = Partial<Pick<FakeHealthPlatform, 'name' | 'availability' | 'promptAnswer' | 'isFailing'>>;

export function HealthControls({ ports }: PanelProps): ReactElement {
  const { healthPlatform, clock } = ports;

  /** Reconciles as the app does when it returns to the foreground. */
  function applySettings(settings: FakeSettings = {}): void {
    Object.assign(healthPlatform, settings);
    void reconcileHealth(getRuntime(ports));
  }

  function setPermission(promptAnswer: 'granted' | 'denied'): void {
    healthPlatform.setAnsweredPermissions(promptAnswer);
    applySettings({ promptAnswer });
  }

  function addWeight(value: number): void {
    healthPlatform.addExternalSample({ type: 'weight', at: clock.getNow().toISOString(), value });
    applySettings();
  }

  function addBloodPressure(): void {
    const at = clock.getNow().toISOString();
    healthPlatform.addExternalSample({ type: 'bloodPressure', at, systolic: 134, diastolic: 82 });
    applySettings();
  }

  return (
    <>
      <PanelChoice
        title="Health platform"
        values={['appleHealth', 'healthConnect']}
        initialValue={healthPlatform.name}
        onChange={(name) => applySettings({ name })}
      />
      <PanelChoice
        title="Health availability"
        values={['available', 'needsInstall', 'unavailable']}
        initialValue={healthPlatform.availability}
        onChange={(availability) => applySettings({ availability })}
      />
      <PanelChoice
        title="Health permission"
        values={['allow', 'refuse']}
        initialValue={healthPlatform.promptAnswer === 'granted' ? 'allow' : 'refuse'}
        onChange={(answer) => setPermission(answer === 'allow' ? 'granted' : 'denied')}
      />
      <PanelChoice
        title="Health calls"
        values={['respond', 'time out']}
        initialValue={healthPlatform.isFailing ? 'time out' : 'respond'}
        onChange={(state) => applySettings({ isFailing: state === 'time out' })}
      />
      <PanelSection title={`Health samples (${healthPlatform.writtenSamples.length} written)`}>
        <PanelButton label="Scale 72.4 kg" onPress={() => addWeight(72.4)} />
        <PanelButton label="Scale 4.2 kg" onPress={() => addWeight(4.2)} />
        <PanelButton label="Cuff 134/82" onPress={addBloodPressure} />
      </PanelSection>
    </>
  );
}
