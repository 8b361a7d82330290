import '../global.css';

import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useUniwind } from 'uniwind';

import { ErrorBoundary } from './components/ErrorBoundary';
import { RuntimeContext } from './contexts/runtime';
import { useAppliedAppearance } from './contexts/useAppliedAppearance';
import { useAppLifecycle } from './contexts/useAppLifecycle';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Ports } from './ports';
import { getRuntime } from './services/runtime';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

interface AppProps {
  ports: Ports;
}

function ThemedStatusBar(): ReactElement {
  const { theme } = useUniwind();
  return <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />;
}

function ThemedNavigator(): ReactElement {
  useAppliedAppearance();
  return <RootNavigator />;
}

function RuntimeRoot({ ports }: AppProps): ReactElement {
  const runtime = getRuntime(ports);
  useAppLifecycle(runtime);
  return (
    <RuntimeContext value={runtime}>
      <ThemedNavigator />
    </RuntimeContext>
  );
}

export function App({ ports }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
            <I18nextProvider i18n={i18n}>
              <ThemedStatusBar />
              <ErrorBoundary>
                <RuntimeRoot ports={ports} />
              </ErrorBoundary>
            </I18nextProvider>
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
