import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';

const FEATURE_GROUPS = [
  {
    titleKey: 'included.title',
    features: [
      { key: 'included.dialysis', icon: RefreshCw, tone: 'dialysis' },
      { key: 'included.medications', icon: Pill, tone: 'meds' },
      { key: 'included.labs', icon: FlaskConical, tone: 'labs' },
      { key: 'included.transplant', icon: ListChecks, tone: 'success' },
    ],
  },
  {
    titleKey: 'free.title',
    features: [
      { key: 'free.history', icon: BookOpen, tone: 'accent' },
      { key: 'free.reports', icon: FileText, tone: 'accent' },
      { key: 'free.reminders', icon: Bell, tone: 'accent' },
      { key: 'free.calls', icon: Phone, tone: 'accent' },
    ],
  },
] as const;

export function FeatureCards(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <>
      {FEATURE_GROUPS.map(({ titleKey, features }) => (
        <Card key={titleKey}>
          <Text variant="label" role="heading">
            {t(`paywall.${titleKey}`)}
          </Text>
          {features.map(({ key, icon, tone }) => (
            <View key={key} className="flex-row items-center gap-3">
              {!isStacked && <IconTile icon={icon} tone={tone} />}
              <Text className="flex-1">{t(`paywall.${key}`)}</Text>
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}
