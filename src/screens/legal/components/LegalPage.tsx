import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useIsStacked, type IconComponent } from '../../../components/theme';
import { PageLayout } from '../../../layouts/Page.layout';

interface LegalPageProps {
  title: string;
  headline: string;
  summary: string;
  /** The `LegalSection` elements. */
  children: ReactNode;
}

export function LegalPage({ title, headline, summary, children }: LegalPageProps): ReactElement {
  return (
    <PageLayout title={title}>
      <View className="gap-2 px-1.5 py-3">
        <Text variant="stat" role="heading">
          {headline}
        </Text>
        <Text tone="muted">{summary}</Text>
      </View>
      <RowGroup>{children}</RowGroup>
    </PageLayout>
  );
}

interface LegalSectionProps {
  icon: IconComponent;
  title: string;
  text: string;
}

export function LegalSection({ icon, title, text }: LegalSectionProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        {!isStacked && <IconTile icon={icon} tone="accent" />}
        <Text variant="label" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted">{text}</Text>
    </View>
  );
}
