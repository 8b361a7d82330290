import { cn } from 'heroui-native/utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/Button';
import { Text } from '../components/Text';
import { useIsNarrow, useIsStacked } from '../components/theme';
import { useNavigator } from '../contexts/navigator';
import { DetailPaneContext } from './pane';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Usually one `IconButton`. */
  action?: ReactNode;
  /** A tab's first screen has a large title and no back button. */
  isTabRoot?: boolean;
}

export function Header({ title, subtitle, action, isTabRoot = false }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isDetailPane = use(DetailPaneContext);
  const isStacked = useIsStacked();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();

  return (
    <View className="rounded-b-3xl bg-surface px-4 pb-3" style={{ paddingTop: insets.top + 8 }}>
      <View className={cn('min-h-13 flex-row items-center', isNarrow ? 'gap-1.5' : 'gap-3')}>
        {!isTabRoot && !isDetailPane && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigator.goBack} />
        )}
        <View className={isTabRoot || isDetailPane ? 'flex-1 pl-1' : 'flex-1'}>
          <Text variant={isTabRoot ? 'title' : 'barTitle'} role="heading" numberOfLines={3}>
            {title}
          </Text>
          {subtitle && !isStacked ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
    </View>
  );
}

/** With large text, the subtitle leaves the fixed header and scrolls with the content. */
export function StackedSubtitle({ subtitle }: Pick<HeaderProps, 'subtitle'>): ReactElement | null {
  if (!useIsStacked() || !subtitle) return null;
  return (
    <Text variant="secondary" className="px-1.5">
      {subtitle}
    </Text>
  );
}
