import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LapsedBanner } from '../components/LapsedBanner';
import { useIsTablet } from '../components/theme';
import { Header, StackedSubtitle, type HeaderProps } from './Header';

interface PageLayoutProps extends HeaderProps {
  children: ReactNode;
  /** Content that is beside `children` on a tablet and below them on a phone. */
  secondColumn?: ReactNode;
}

/** A header over scrolling cards. For a list that grows with the history, use `ListLayout`. */
export function PageLayout({ children, secondColumn, ...headerProps }: PageLayoutProps): ReactElement {
  const hasTwoColumns = useIsTablet() && secondColumn !== undefined;
  const columnClasses = hasTwoColumns ? 'flex-1 gap-3' : 'grow gap-3';
  return (
    <View className="flex-1 bg-background">
      <Header {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerClassName="grow"
      >
        <View
          className={cn(
            'w-full gap-3 self-center px-4 pt-3 pb-20',
            hasTwoColumns ? 'max-w-6xl' : 'max-w-2xl',
            secondColumn === undefined && 'grow',
          )}
        >
          <StackedSubtitle subtitle={headerProps.subtitle} />
          {headerProps.isTabRoot && <LapsedBanner />}
          <View className={cn('grow gap-3', hasTwoColumns && 'flex-row items-start')}>
            <View className={columnClasses}>{children}</View>
            {secondColumn !== undefined && <View className={columnClasses}>{secondColumn}</View>}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
