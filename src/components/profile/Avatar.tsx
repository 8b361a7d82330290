import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** The first letter of `name` in a circle, or a person icon while `name` is blank. Decorative. */
export function Avatar({ name }: { name: string }): ReactElement {
  const [initial] = name.trim();
  return (
    <View aria-hidden className="size-16 items-center justify-center rounded-full bg-accent">
      {initial ? (
        <Text variant="title" tone="onFill">
          {initial.toLocaleUpperCase()}
        </Text>
      ) : (
        <Icon icon={UserRound} tone="onFill" size={30} />
      )}
    </View>
  );
}
