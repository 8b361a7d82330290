import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineIcon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface FieldMessageProps {
  /** Blocks saving. It takes precedence over `warning`. */
  error?: string;
  warning?: string;
}

export function FieldMessage({ error, warning }: FieldMessageProps): ReactElement | null {
  const message = error ?? warning;
  const tone = error ? 'danger' : 'warning';
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <InlineIcon icon={error ? CircleAlert : TriangleAlert} tone={tone} size={16} />
      </View>
      <Text variant="secondary" tone={tone} className="min-w-0 flex-1">
        {message}
      </Text>
    </View>
  );
}
