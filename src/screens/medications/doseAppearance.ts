import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Syringe from 'lucide-react-native/icons/syringe';
import { useWindowDimensions } from 'react-native';

import type { IconComponent, Tone } from '../../components/theme';
import type { DoseStatus } from '../../domain/medications/dose';
import type { DosageForm } from '../../domain/medications/medication';

const ICON_MIN_WIDTH = 360;

const FORM_ICONS: Record<DosageForm, IconComponent> = {
  tablet: Pill,
  capsule: Pill,
  injection: Syringe,
  other: PillBottle,
};

/** Returns `undefined` on a narrow phone, where a long name needs the icon's width. */
export function useFormIcon(form: DosageForm): IconComponent | undefined {
  return useWindowDimensions().width >= ICON_MIN_WIDTH ? FORM_ICONS[form] : undefined;
}

export const STATUS_APPEARANCES: Record<DoseStatus, { icon: IconComponent; tone: Tone }> = {
  pending: { icon: Clock, tone: 'accent' },
  taken: { icon: Check, tone: 'success' },
  skipped: { icon: SkipForward, tone: 'muted' },
  missed: { icon: CircleAlert, tone: 'danger' },
  notLogged: { icon: Minus, tone: 'muted' },
};
