import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, type ReactElement } from 'react';

import { useIsTablet } from '../components/theme';
import { QueryPauseProvider } from '../contexts/queryPause';
import { getTabRouteName, isTabName, TAB_NAMES, type TabName } from './route';
import { PAGE_ROUTES } from './routeLists';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** Every tab can show every page, so Back returns to where the page was opened. */
function TabStack({ tab }: { tab: TabName }): ReactElement {
  const navigation = useNavigation();
  // `isFocused` does not apply, because it is also false under a sheet, where the page stays visible.
  const isHidden = useCallback(
    () => navigation.getState()?.index !== TAB_NAMES.indexOf(tab),
    [navigation, tab],
  );
  const subscribeToFocus = useCallback(
    (listener: () => void) => navigation.addListener('focus', listener),
    [navigation],
  );

  return (
    <QueryPauseProvider isPaused={isHidden} subscribeToResume={subscribeToFocus}>
      <Stack.Navigator initialRouteName={tab} screenOptions={{ headerShown: false }}>
        {PAGE_ROUTES.filter(({ name }) => name === tab || !isTabName(name)).map(({ name, Screen }) => (
          <Stack.Screen key={name} name={name} component={Screen} />
        ))}
      </Stack.Navigator>
    </QueryPauseProvider>
  );
}

export function Tabs(): ReactElement {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition }}
    >
      {TAB_NAMES.map((tab) => (
        <Tab.Screen key={tab} name={getTabRouteName(tab)}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
