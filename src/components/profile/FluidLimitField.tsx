import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FLUID_LIMIT_BOUNDS_ML, type Profile } from '../../domain/profile/profile';
import { isUnusualFluidLimit } from '../../domain/profile/unusualFluidLimit';
import { t } from '../../i18n';
import { getUnitLabel } from '../../i18n/format';
import type { Measure } from '../../lib/measures';
import { createMeasureInput, formatMeasureInput } from '../forms/inputSchemas';
import { NumberField } from '../forms/NumberField';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

interface FluidLimitEditor {
  form: SchemaForm<{ fluidLimitMl: string }, Pick<Profile, 'fluidLimitMl'>>;
  measure: Measure;
  /** 0 while the text is blank or invalid. */
  typedLimitMl: number;
}

/** The limit is typed in `measure` and submitted in mL. */
export function useFluidLimitEditor(measure: Measure, initialLimitMl: number | undefined): FluidLimitEditor {
  const limitInput = createMeasureInput({
    label: t('settings.fluidLimit.label'),
    measure,
    bounds: FLUID_LIMIT_BOUNDS_ML,
    initialValue: initialLimitMl,
  });
  const form: FluidLimitEditor['form'] = useSchemaForm(z.object({ fluidLimitMl: limitInput }), {
    fluidLimitMl: formatMeasureInput(initialLimitMl, measure),
  });
  const text = useWatch({ control: form.control, name: 'fluidLimitMl' });
  return { form, measure, typedLimitMl: limitInput.safeParse(text).data ?? 0 };
}

export function FluidLimitField({ editor, hint }: { editor: FluidLimitEditor; hint?: string }): ReactElement {
  const { form, measure, typedLimitMl } = editor;
  return (
    <NumberField
      control={form.control}
      name="fluidLimitMl"
      label={t('settings.fluidLimit.label')}
      hint={hint}
      isFullWidth
      unit={getUnitLabel(measure)}
      decimals={measure.inputDecimals}
      step={measure.unit === 'flOz' ? 2 : 100}
      warning={isUnusualFluidLimit(typedLimitMl) ? t('settings.fluidLimit.unusual') : undefined}
    />
  );
}
