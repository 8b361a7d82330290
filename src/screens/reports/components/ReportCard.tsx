import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { ReportThumbnail } from './ReportThumbnail';

interface ReportCardProps {
  kind: 'snapshot' | 'visit';
  onPress(): void;
}

export function ReportCard({ kind, onPress }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const tone = kind === 'snapshot' ? 'accent' : 'dialysis';
  const title = t(`reports.${kind}.title`);
  const description = t(`reports.${kind}.description`);
  return (
    <Touchable label={title} accessibilityHint={description} onPress={onPress}>
      <Card className="flex-row items-center gap-4">
        {!isStacked && <ReportThumbnail tone={tone} hasChart={kind === 'visit'} />}
        <View className="flex-1 gap-1">
          <Text variant="label">{title}</Text>
          <Text variant="secondary">{description}</Text>
          <Text variant="caption" tone={tone}>
            {t(`reports.${kind}.format`)}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </Card>
    </Touchable>
  );
}
