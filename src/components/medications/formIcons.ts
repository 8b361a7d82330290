import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Syringe from 'lucide-react-native/icons/syringe';

import type { DosageForm } from '../../domain/medications/medication';
import { useIsNarrow, type IconComponent } from '../theme';

export const FORM_ICONS: Record<DosageForm, IconComponent> = {
  tablet: Pill,
  capsule: Pill,
  injection: Syringe,
  other: PillBottle,
};

/** Returns `undefined` in a narrow column, where a long name needs the icon's width. */
export function useFormIcon(form: DosageForm): IconComponent | undefined {
  return useIsNarrow() ? undefined : FORM_ICONS[form];
}
