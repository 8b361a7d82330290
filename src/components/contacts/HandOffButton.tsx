import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HandOffKind } from '../../services/careTeam.service';
import { Button, IconButton } from '../Button';
import { useIsStacked, type IconComponent } from '../theme';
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

/** A row's Call, E-mail or Directions button: round, or labelled when large text puts it on its own line. */
export function HandOffButton({ kind, name, value }: HandOffButtonProps): ReactElement {
  const { t } = useTranslation();
  const handOff = useHandOff();
  const isStacked = useIsStacked();
  const accessibleName = t(`careTeam.handOff.${kind}.namedAction`, { name });
  const props = { icon: HAND_OFF_ICONS[kind], onPress: () => handOff[kind](value) };
  return isStacked ? (
    <Button
      {...props}
      size="small"
      variant="neutral"
      label={t(`careTeam.handOff.${kind}.action`)}
      accessibleName={accessibleName}
    />
  ) : (
    <IconButton {...props} label={accessibleName} />
  );
}
