import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useIsTablet } from '../components/theme';
import { getTabRouteName, isTabName, TAB_NAMES, type TabName } from './route';
import { PAGE_ROUTES } from './routeLists';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** Every tab can show every page, so Back returns to where the page was opened. */
function TabStack({ tab }: { tab: TabName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tab} screenOptions={{ headerShown: false }}>
      {PAGE_ROUTES.filter(({ name }) => name === tab || !isTabName(name)).map(({ name, Screen }) => (
        <Stack.Screen key={name} name={name} component={Screen} />
      ))}
    </Stack.Navigator>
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
