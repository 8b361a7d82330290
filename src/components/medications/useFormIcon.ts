import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Syringe from 'lucide-react-native/icons/syringe';
import { useWindowDimensions } from 'react-native';

import type { DosageForm } from '../../domain/medications/medication';
import type { IconComponent } from '../theme';

const ICON_MIN_WIDTH = 360;

const FORM_ICONS: Record<DosageForm, IconComponent> = {
  tablet: Pill,
  capsule: Pill,
  injection: Syringe,
  other: PillBottle,
};

/** Returns `undefined` on a narrow phone, where a long name needs the icon's width. */
export function useFormIcon(form: DosageForm = 'tablet'): IconComponent | undefined {
  return useWindowDimensions().width >= ICON_MIN_WIDTH ? FORM_ICONS[form] : undefined;
}
