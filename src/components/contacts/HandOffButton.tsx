import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HandOffKind } from '../../services/careTeam.service';
import { IconButton } from '../Button';
import type { IconComponent } from '../theme';
import { useHandOff } from './useHandOff';

export const HAND_OFF_ICONS: Record<HandOffKind, IconComponent> = {
  call: Phone,
  email: Mail,
  directions: Navigation,
};

interface HandOffButtonProps {
  kind: HandOffKind;
  /** The person or place, for the accessible name. */
  name: string;
  value: string;
}

/** A round Call, E-mail or Directions button for a row. */
export function HandOffButton({ kind, name, value }: HandOffButtonProps): ReactElement {
  const { t } = useTranslation();
  const handOff = useHandOff();
  return (
    <IconButton
      icon={HAND_OFF_ICONS[kind]}
      label={t(`careTeam.handOff.${kind}.namedAction`, { name })}
      onPress={() => handOff[kind](value)}
    />
  );
}
