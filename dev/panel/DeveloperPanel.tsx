import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '../../src/components/Icon';
import { getEntitlement } from '../../src/services/entitlement.service';
import { getRuntime } from '../../src/services/runtime';
import { SCENARIO_NAMES } from '../previewOptions';
import type { ScenarioName } from '../scenarios';
import { ENTITLEMENT_STATES, setEntitlement } from '../scenarios/entitlement';
import { BillingControls } from './BillingControls';
import { CalendarControls } from './CalendarControls';
import { PanelButton, PanelChoice, PanelSection, type PanelProps } from './controls';
import { FileControls } from './FileControls';
import { HealthControls } from './HealthControls';
import { LinkControls } from './LinkControls';
import { NotificationControls } from './NotificationControls';
import { SyncControls } from './SyncControls';
import { WatchControls } from './WatchControls';

interface DeveloperPanelProps extends PanelProps {
  onLoadScenario(scenario: ScenarioName | undefined): void;
}

export function DeveloperPanel({ ports, onLoadScenario }: DeveloperPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        className="absolute top-1/2 left-0 h-10 w-4 items-center justify-center rounded-r-lg bg-foreground opacity-50"
      >
        <Icon icon={Wrench} tone="surface" size={11} />
      </Pressable>
    );
  }

  return (
    <View className="absolute top-14 bottom-24 left-2 w-80 max-w-[94%] rounded-3xl border border-separator bg-surface">
      <ScrollView contentContainerClassName="gap-4 p-4">
        <View className="items-end">
          <PanelButton label="Close panel" onPress={() => setIsOpen(false)} />
        </View>
        <PanelSection title="Scenario">
          <PanelButton label="none" onPress={() => onLoadScenario(undefined)} />
          {SCENARIO_NAMES.map((name) => (
            <PanelButton key={name} label={name} onPress={() => onLoadScenario(name)} />
          ))}
        </PanelSection>
        <PanelChoice
          title="Entitlement"
          values={ENTITLEMENT_STATES}
          initialValue={getEntitlement(getRuntime(ports)).state}
          onChange={(state) => setEntitlement(ports, state)}
        />
        <PanelChoice
          title="Disk"
          values={['free', 'full']}
          initialValue={ports.keyValueStore.remainingWriteCount > 0 ? 'free' : 'full'}
          onChange={(state) => {
            ports.keyValueStore.remainingWriteCount = state === 'full' ? 0 : Infinity;
          }}
        />
        <BillingControls ports={ports} />
        <NotificationControls ports={ports} />
        <LinkControls ports={ports} />
        <CalendarControls ports={ports} />
        <FileControls ports={ports} />
        <SyncControls ports={ports} />
        <HealthControls ports={ports} />
        <WatchControls ports={ports} />
      </ScrollView>
    </View>
  );
}
