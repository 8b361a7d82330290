import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { TextField } from '../../../components/forms/TextField';
import {
  ACCESS_SITE_PRESETS,
  EFFLUENT_APPEARANCES,
  SOLUTION_PRESETS,
} from '../../../domain/dialysis/session';
import { formatAccessSite, formatSolution, joinParts } from '../../../i18n/formatDialysis';
import type { SessionFormControl } from './useSessionForm';

interface ChoiceProps {
  control: SessionFormControl;
}

const BAGS = {
  '1.5%': { color: 'yellow', className: 'bg-bag-yellow' },
  '2.5%': { color: 'green', className: 'bg-bag-green' },
  '4.25%': { color: 'red', className: 'bg-bag-red' },
  '7.5%': { color: 'purple', className: 'bg-bag-purple' },
  other: { color: undefined, className: 'bg-muted' },
} as const;

export function SolutionField({ control }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const isOther = useWatch({ control, name: 'solution' }) === 'other';
  const options = SOLUTION_PRESETS.map((value) => {
    const { color, className } = BAGS[value];
    const label = formatSolution(value);
    return {
      value,
      label,
      accessibleName: joinParts([label, color && t(`dialysis.bagColor.${color}`)]),
      adornment: <View className={cn('h-1.5 w-6 rounded-full', className)} />,
    };
  });
  return (
    <>
      <ChoiceField
        control={control}
        name="solution"
        label={t('dialysis.form.bag')}
        options={options}
        isClearable
      />
      {isOther && (
        <TextField control={control} name="otherSolution" label={t('dialysis.form.otherSolution')} />
      )}
    </>
  );
}

export function AccessSiteField({ control, isCopied }: ChoiceProps & { isCopied: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOther = useWatch({ control, name: 'accessSite' }) === 'other';
  return (
    <>
      <ChoiceField
        control={control}
        name="accessSite"
        label={t('dialysis.fields.accessSite')}
        hint={isCopied ? t('dialysis.form.sameAsLast') : undefined}
        options={ACCESS_SITE_PRESETS.map((value) => ({ value, label: formatAccessSite(value) }))}
        isClearable
      />
      {isOther && (
        <TextField control={control} name="otherAccessSite" label={t('dialysis.form.otherAccessSite')} />
      )}
    </>
  );
}

export function EffluentField({ control }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      control={control}
      name="effluent"
      label={t('dialysis.form.effluent')}
      options={EFFLUENT_APPEARANCES.map((value) => ({ value, label: t(`dialysis.effluent.${value}`) }))}
      isClearable
    />
  );
}
