import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';

interface PaywallLayoutProps {
  top: ReactNode;
  /** Pinned to the bottom edge. With large text or in a short window it scrolls after `top`. */
  actions: ReactNode;
  bottom: ReactNode;
}

const PINNED_ACTIONS_MIN_HEIGHT = 640;
const COLUMN_CLASSES = 'w-full max-w-xl self-center px-4';

export function PaywallLayout({ top, actions, bottom }: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const areActionsPinned = !useIsStacked() && height >= PINNED_ACTIONS_MIN_HEIGHT;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('paywall.title')}
      onAccessibilityEscape={navigator.goBack}
      className="flex-1 bg-background"
    >
      <View className="rounded-b-3xl bg-surface pb-3" style={{ paddingTop: insets.top + 8 }}>
        <View className={`${COLUMN_CLASSES} min-h-13 flex-row items-center gap-3`}>
          <Logo size={44} />
          <Text variant="heading" className="flex-1">
            {t('common.appName')}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={navigator.goBack} />
        </View>
      </View>
      <ScrollView>
        <View
          className={`${COLUMN_CLASSES} gap-3 pt-5`}
          style={{ paddingBottom: 12 + (areActionsPinned ? 0 : insets.bottom) }}
        >
          {top}
          {!areActionsPinned && actions}
          {bottom}
        </View>
      </ScrollView>
      {areActionsPinned && (
        <View
          className="border-t border-separator bg-surface pt-3"
          style={{ paddingBottom: insets.bottom + 4 }}
        >
          <View className={COLUMN_CLASSES}>{actions}</View>
        </View>
      )}
    </View>
  );
}
