import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '../src/App';
import interBold from '../src/assets/fonts/Inter-Bold.ttf';
import interMedium from '../src/assets/fonts/Inter-Medium.ttf';
import interRegular from '../src/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../src/assets/fonts/Inter-SemiBold.ttf';
import { prepareBrowser } from './browser/prepareBrowser';
import { createDevPorts, IS_BROWSER } from './createDevPorts';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { parsePreviewOptions } from './previewOptions';
import type { ScenarioName } from './scenarios';

// A store build embeds these through the expo-font config plugin.
const FONTS = {
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
  'Inter-Bold': interBold,
};

const options = parsePreviewOptions(IS_BROWSER ? window.location.search : '');
if (IS_BROWSER) prepareBrowser(options.fontScale);

function DevRoot(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONTS);
  const [{ ports, loadCount }, setInstallation] = useState(() => ({
    ports: createDevPorts(options),
    loadCount: 0,
  }));

  function switchScenario(scenario: ScenarioName | undefined): void {
    setInstallation({ ports: createDevPorts({ scenario, units: options.units }), loadCount: loadCount + 1 });
  }

  if (!areFontsLoaded) return null;
  return (
    <View className="flex-1" key={loadCount}>
      <App ports={ports} />
      {options.panel !== 'off' && <DeveloperPanel ports={ports} onLoadScenario={switchScenario} />}
    </View>
  );
}

registerRootComponent(DevRoot);
