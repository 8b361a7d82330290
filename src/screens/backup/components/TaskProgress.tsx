import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';

interface TaskProgressProps {
  label: string;
  fraction: number;
  hint?: string;
}

export function TaskProgress({ label, fraction, hint }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(label);
  return (
    <View className="gap-3 rounded-3xl bg-inset p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="caption" tone="muted" className="tabular-nums">
          {t('backup.percent', { percent: Math.floor(fraction * 100) })}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
