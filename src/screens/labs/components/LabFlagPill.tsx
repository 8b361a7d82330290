import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { StatusPill } from '../../../components/StatusPill';
import { isOutOfRange, type LabFlag } from '../../../domain/labs/flags';
import { formatLabFlag } from '../../../i18n/formatLabs';

const FLAG_ICONS = { low: ArrowDown, inRange: Check, high: ArrowUp };

export function LabFlagPill({ flag }: { flag: LabFlag | undefined }): ReactElement | null {
  if (!flag) return null;
  return (
    <StatusPill
      label={formatLabFlag(flag)}
      icon={FLAG_ICONS[flag]}
      tone={isOutOfRange(flag) ? 'warning' : 'success'}
    />
  );
}
