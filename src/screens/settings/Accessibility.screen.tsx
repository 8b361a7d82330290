import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Contrast from 'lucide-react-native/icons/contrast';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import Volume from 'lucide-react-native/icons/volume-2';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { PointList } from '../../components/PointList';
import { Text } from '../../components/Text';
import { PageLayout } from '../../layouts/Page.layout';

const NOTES = [
  { key: 'textSize', icon: ALargeSmall, tone: 'accent' },
  { key: 'screenReader', icon: Volume, tone: 'dialysis' },
  { key: 'voiceControl', icon: Mic, tone: 'vitals' },
  { key: 'oneHand', icon: Hand, tone: 'success' },
  { key: 'color', icon: Contrast, tone: 'labs' },
  { key: 'motion', icon: Wind, tone: 'meds' },
] as const;

export function AccessibilityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('settings.accessibility.title')}>
      <View className="px-1.5 py-2">
        <Text tone="muted">{t('settings.accessibility.summary')}</Text>
      </View>
      <Card>
        <PointList
          points={NOTES.map(({ key, ...appearance }) => ({
            ...appearance,
            title: t(`settings.accessibility.${key}.title`),
            message: t(`settings.accessibility.${key}.message`),
          }))}
        />
      </Card>
    </PageLayout>
  );
}
