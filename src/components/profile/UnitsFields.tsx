import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { profileSchema, selectMeasures, type Profile } from '../../domain/profile/profile';
import { t } from '../../i18n';
import { getUnitLabel } from '../../i18n/format';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';
import { OptionList } from '../OptionList';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

const unitsSchema = z.object({ units: profileSchema.shape.units, keepDrinksInMl: z.boolean() });

type UnitPreferences = Pick<Profile, 'units' | 'keepDrinksInMl'>;
type UnitsValues = z.infer<typeof unitsSchema>;
type UnitsForm = SchemaForm<UnitsValues, UnitsValues>;

export function useUnitsForm({
  units = 'metric',
  keepDrinksInMl = false,
}: Partial<UnitPreferences>): UnitsForm {
  return useSchemaForm(unitsSchema, { units, keepDrinksInMl });
}

/** "kg, °C, mL" */
export function formatUnitList(preferences: UnitPreferences): string {
  const { weight, temperature, drink } = selectMeasures(preferences);
  return t('settings.units.list', {
    weight: getUnitLabel(weight),
    temperature: getUnitLabel(temperature),
    drink: getUnitLabel(drink),
  });
}

interface UnitsFieldsProps {
  form: UnitsForm;
  background?: 'surface' | 'inset';
}

export function UnitsFields({ form: { control }, background }: UnitsFieldsProps): ReactElement {
  const { field: unitsField } = useController({ control, name: 'units' });
  const { field: drinksField } = useController({ control, name: 'keepDrinksInMl' });
  const options = unitsSchema.shape.units.options.map((units) => ({
    value: units,
    label: t(`settings.units.${units}`),
    description: formatUnitList({ units, keepDrinksInMl: drinksField.value }),
    icon: units === 'metric' ? Weight : Ruler,
  }));

  return (
    <View className="gap-2">
      <OptionList
        label={t('settings.units.title')}
        options={options}
        value={unitsField.value}
        onChange={unitsField.onChange}
        background={background}
      />
      {unitsField.value === 'imperial' && (
        <Toggle
          label={t('settings.units.keepDrinksInMl')}
          description={t('settings.units.keepDrinksInMlHint')}
          isOn={drinksField.value}
          onChange={drinksField.onChange}
          className="rounded-[20px] bg-surface px-4"
        />
      )}
      <Text variant="secondary" className="px-4 pt-1">
        {t('settings.units.dialysisNote')}
      </Text>
    </View>
  );
}
