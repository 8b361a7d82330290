import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsStacked, type IconComponent, type Tone } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWriteLock } from '../../../contexts/useWriteLock';

interface QuickActionProps {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onPress(): void;
}

export function QuickAction({ label, icon, tone, onPress }: QuickActionProps): ReactElement {
  const { isLocked } = useWriteLock();
  const isStacked = useIsStacked();
  return (
    <Touchable
      label={label}
      requiresWrite
      onPress={onPress}
      className={cn(
        'min-h-16 grow flex-row items-center gap-2.5 rounded-3xl bg-surface py-3 pl-3',
        isStacked ? 'basis-full pr-3' : 'basis-2/5 pr-0.5',
      )}
    >
      <IconTile icon={isLocked ? Lock : icon} tone={isLocked ? 'muted' : tone} />
      <Text variant="label" tone={isLocked ? 'muted' : 'foreground'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
