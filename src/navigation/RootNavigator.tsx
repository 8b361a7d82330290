import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColor } from '../components/theme';
import { ToastHost } from '../components/ToastHost';
import { NavigatorContext } from '../contexts/navigator';
import { useRuntime } from '../contexts/runtime';
import { useTimeZoneReload } from '../contexts/timeZoneReload';
import { recordTouch } from '../contexts/toast';
import { useQuery } from '../contexts/useQuery';
import { SetupScreen } from '../screens/setup/Setup.screen';
import { clearRequestedLink, getRequestedLink } from '../services/link.service';
import { isSetupComplete } from '../services/profile.service';
import { createNavigation } from './createNavigation';
import { LINKING } from './linking';
import { OVERLAY_ROUTES } from './routeLists';
import { TAB_BAR_HEIGHT } from './TabBar';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

/** Clears the tab bar and a sheet's Save button. */
const TOAST_OFFSET = TAB_BAR_HEIGHT + 16;

// Contained presentations stay below the toast, which a separate iOS window would cover.
const OVERLAY_OPTIONS: Record<'sheet' | 'modal', NativeStackNavigationOptions> = {
  sheet: {
    presentation: 'containedTransparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
  modal: { presentation: 'containedModal', animation: 'slide_from_bottom' },
};

function useNavigationTheme(): Theme {
  const background = useColor('background');
  return useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [{ container, navigator }] = useState(createNavigation);
  const hasProfile = useQuery(isSetupComplete);
  const requestedLink = useQuery(getRequestedLink);
  const containerKey = hasProfile ? 'tabs' : 'setup';
  const [readyKey, setReadyKey] = useState<string>();
  const isReady = readyKey === containerKey;
  const insets = useSafeAreaInsets();

  useTimeZoneReload();
  useEffect(() => {
    if (!isReady || requestedLink === undefined) return;
    clearRequestedLink(runtime);
    if (hasProfile) navigator.openLink(requestedLink);
  }, [hasProfile, isReady, navigator, requestedLink, runtime]);

  /** Observes the touch without claiming it. */
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    recordTouch(runtime, nativeEvent.pageY);
    return false;
  }

  return (
    <NavigatorContext value={navigator}>
      <View
        onStartShouldSetResponderCapture={handleTouchStart}
        className="flex-1 bg-background"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <NavigationContainer
          key={containerKey}
          ref={container}
          theme={useNavigationTheme()}
          linking={hasProfile ? LINKING : undefined}
          documentTitle={{ formatter: () => t('common.appName') }}
          onReady={() => setReadyKey(containerKey)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {hasProfile ? (
              <Stack.Screen name="Tabs" component={Tabs} />
            ) : (
              <Stack.Screen name="Setup" component={SetupScreen} />
            )}
            {OVERLAY_ROUTES.filter(({ isInSetup }) => hasProfile || isInSetup).map(
              ({ name, Screen, presentation }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={Screen}
                  options={OVERLAY_OPTIONS[presentation]}
                />
              ),
            )}
          </Stack.Navigator>
        </NavigationContainer>
      </View>
      <ToastHost bottomOffset={TOAST_OFFSET} />
    </NavigatorContext>
  );
}
