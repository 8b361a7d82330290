import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials, type CareContact, type CareRole } from '../../domain/careTeam/careContact';
import { Text } from '../Text';
import { TINT_CLASSES, type Tone } from '../theme';

const ROLE_TONES: Record<CareRole, Tone> = {
  nephrologist: 'accent',
  dialysisNurse: 'dialysis',
  dietitian: 'labs',
  transplantCoordinator: 'success',
  other: 'muted',
};

/** Decorative: the name is always beside it. */
export function ContactAvatar({
  contact,
  isLarge = false,
}: {
  contact: CareContact;
  isLarge?: boolean;
}): ReactElement {
  const tone = ROLE_TONES[contact.role];
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center rounded-full',
        TINT_CLASSES[tone],
        isLarge ? 'size-22' : 'size-11',
      )}
    >
      <Text variant={isLarge ? 'title' : 'label'} tone={tone} maxFontSizeMultiplier={1}>
        {getInitials(contact.name)}
      </Text>
    </View>
  );
}
