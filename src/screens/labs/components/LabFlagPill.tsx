import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusPill } from '../../../components/StatusPill';
import { isOutOfRange, type LabFlag } from '../../../domain/labs/flags';
import { formatLabFlag } from '../../../i18n/formatLabs';

const FLAG_ICONS = { low: ArrowDown, inRange: Check, high: ArrowUp };

/** The opaque background keeps the pill's contrast on a selected row. */
export function LabFlagPill({ flag }: { flag: LabFlag | undefined }): ReactElement | null {
  if (!flag) return null;
  const tone = isOutOfRange(flag) ? 'warning' : 'success';
  return (
    <View className="shrink rounded-2xl bg-surface">
      <StatusPill label={formatLabFlag(flag)} icon={FLAG_ICONS[flag]} tone={tone} />
    </View>
  );
}
