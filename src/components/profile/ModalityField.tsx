import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { MODALITIES, type Modality } from '../../domain/profile/profile';
import { t } from '../../i18n';
import { FieldMessage } from '../forms/FieldMessage';
import type { FieldBinding } from '../forms/useSchemaForm';
import { OptionList, type DescribedOption } from '../OptionList';
import type { IconComponent } from '../theme';

const MODALITY_ICONS: Record<Modality, IconComponent> = {
  pdManual: Hand,
  pdCycler: Moon,
  homeHd: House,
  clinicHd: Hospital,
  none: CirclePause,
};

/** No choice is `''`. */
export function createModalityInput(): z.ZodType<Modality, string> {
  return z.string().pipe(z.enum(MODALITIES, t('settings.profile.modalityRequired')));
}

export function ModalityField<Values extends FieldValues>({
  control,
  name,
  background,
}: FieldBinding<Values, string> & { background?: 'surface' | 'inset' }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const options = MODALITIES.map((modality): DescribedOption<string> => ({
    value: modality,
    label: t(`common.modality.${modality}`),
    description: t(`settings.profile.modalityDescriptions.${modality}`),
    icon: MODALITY_ICONS[modality],
    tone: 'dialysis',
  }));
  return (
    <View className="gap-2">
      <FieldMessage error={fieldState.error?.message} />
      <OptionList
        label={t('settings.profile.modality')}
        options={options}
        value={field.value}
        onChange={field.onChange}
        background={background}
      />
    </View>
  );
}
