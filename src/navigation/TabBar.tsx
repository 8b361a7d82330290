import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native/utils';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useIsTablet, type IconComponent } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { TAB_NAMES, type TabName } from './route';

export const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Home: House,
  Dialysis: RefreshCw,
  Vitals: HeartPulse,
  Labs: FlaskConical,
  Meds: Pill,
  More: LayoutGrid,
};

/** A bottom bar on a phone and a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isRail = useIsTablet();

  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // The focused tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View className="bg-background">
      <View
        role="tablist"
        className={cn(
          'bg-surface',
          isRail
            ? 'mr-1 grow gap-2 rounded-br-3xl px-2'
            : 'flex-row rounded-t-3xl border-t border-separator px-1',
        )}
        style={{ paddingBottom: insets.bottom, paddingTop: isRail ? insets.top + 12 : 0 }}
      >
        {TAB_NAMES.map((tab, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={tab}
              role="tab"
              label={t(`common.tabs.${tab}`)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`common.tabs.${tab}`)}
              onPress={() => selectTab(index)}
              className={cn(
                'items-center justify-center gap-0.5',
                isRail ? 'w-18 rounded-2xl' : 'flex-1',
                isRail && isSelected && 'bg-accent/12',
              )}
              style={{ height: TAB_BAR_HEIGHT }}
            >
              <Icon icon={TAB_ICONS[tab]} tone={tone} size={24} strokeWidth={isSelected ? 2.25 : 1.75} />
              <Text variant="axis" tone={tone} className={isSelected ? 'font-semibold' : 'font-medium'}>
                {t(`common.tabs.${tab}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
