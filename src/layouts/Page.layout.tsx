import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LapsedBanner } from '../components/LapsedBanner';
import { Header, type HeaderProps } from './Header';

interface PageLayoutProps extends HeaderProps {
  children: ReactNode;
  /** Uses a tablet's full width, for content that has its own columns. */
  isWide?: boolean;
}

/** A header over scrolling cards. For a list that grows with the history, use `ListLayout`. */
export function PageLayout({ children, isWide = false, ...headerProps }: PageLayoutProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <Header {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerClassName="grow"
      >
        <View
          className={cn('w-full grow gap-3 self-center px-4 pt-3 pb-20', isWide ? 'max-w-6xl' : 'max-w-2xl')}
        >
          {headerProps.isTabRoot && <LapsedBanner />}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
