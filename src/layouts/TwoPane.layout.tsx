import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '../components/theme';
import { DetailPaneContext } from './pane';

interface TwoPaneLayoutProps {
  /** The list screen. */
  children: ReactNode;
  /** The selected item's screen. A phone does not render it, and opens it as a page instead. */
  detail: ReactNode;
}

export function TwoPaneLayout({ children, detail }: TwoPaneLayoutProps): ReactElement {
  const hasDetailPane = useIsTablet() && Boolean(detail);
  return (
    <View className="flex-1 flex-row bg-background">
      <View className="flex-1">{children}</View>
      {hasDetailPane && (
        <View className="ml-1 flex-1">
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}
