import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/Button';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';

interface PaywallLayoutProps {
  top: ReactNode;
  /** Pinned to the bottom edge. With large text it would fill the window, so it scrolls after `top`. */
  actions: ReactNode;
  bottom: ReactNode;
}

const COLUMN_CLASSES = 'w-full max-w-xl self-center px-4';

export function PaywallLayout({ top, actions, bottom }: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStacked();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('paywall.title')}
      onAccessibilityEscape={navigator.goBack}
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top }}
    >
      <View className="absolute right-4 z-10" style={{ top: insets.top + 12 }}>
        <IconButton icon={X} label={t('common.close')} onPress={navigator.goBack} />
      </View>
      <ScrollView>
        <View
          className={`${COLUMN_CLASSES} gap-3 pt-5`}
          style={{ paddingBottom: 12 + (isStacked ? insets.bottom : 0) }}
        >
          {top}
          {isStacked && actions}
          {bottom}
        </View>
      </ScrollView>
      {!isStacked && (
        <View className="rounded-t-3xl bg-surface pt-3" style={{ paddingBottom: insets.bottom + 4 }}>
          <View className={COLUMN_CLASSES}>{actions}</View>
        </View>
      )}
    </View>
  );
}
