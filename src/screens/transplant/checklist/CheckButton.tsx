import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckCircle } from '../../../components/CheckCircle';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useWriteLock } from '../../../contexts/useWriteLock';

interface CheckButtonProps {
  label: string;
  /** Visible text after the circle, for a checkbox that is not beside its row's title. */
  text?: string;
  isChecked: boolean;
  onPress(): void;
}

/** A row's leading checkbox. Its negative margin aligns the circle with the row's padding. */
export function CheckButton({ label, text, isChecked, onPress }: CheckButtonProps): ReactElement {
  const { isLocked } = useWriteLock();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      requiresWrite
      onPress={onPress}
      className="-mx-[9px] min-h-12 flex-row items-center gap-3 px-[9px]"
    >
      {isLocked && !isChecked ? (
        <View className="size-7.5 items-center justify-center rounded-full bg-inset">
          <Icon icon={Lock} tone="muted" size={15} />
        </View>
      ) : (
        <CheckCircle isChecked={isChecked} tone={isLocked ? 'muted' : 'success'} />
      )}
      {text ? <Text variant="caption">{text}</Text> : null}
    </Touchable>
  );
}
