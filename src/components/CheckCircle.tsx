import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { FILL_CLASSES, type Tone } from './theme';

/** The mark of a checkbox or radio. The enclosing `Touchable` carries the role and the state. */
export function CheckCircle({
  isChecked,
  tone = 'accent',
}: {
  isChecked: boolean;
  tone?: Tone;
}): ReactElement {
  return (
    <View
      className={cn(
        'size-7.5 items-center justify-center rounded-full',
        isChecked ? FILL_CLASSES[tone] : 'border-2 border-muted',
      )}
    >
      {isChecked && <Icon icon={Check} tone="onFill" size={18} strokeWidth={2.5} />}
    </View>
  );
}
