import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useQuery } from '../../../contexts/useQuery';
import { isHemodialysis } from '../../../domain/dialysis/session';
import { SAMPLE_TIMINGS } from '../../../domain/labs/lab';
import { getLabModality } from '../../../services/labs/labTests.service';
import { splitComparator, type DrawValues } from './drawSchema';

interface EntryOptionsProps {
  control: Control<DrawValues, unknown, unknown>;
  index: number;
  units: readonly string[];
  text: string;
  onChangeText(text: string): void;
}

/** The comparator, unit and timing of one result. Number pads have no `<` or `>` key. */
export function EntryOptions({ control, index, units, text, onChangeText }: EntryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const modality = useQuery(getLabModality);
  const { comparator = '', digits } = splitComparator(text);
  return (
    <View className="gap-3 rounded-3xl border border-separator p-3">
      <SegmentedControl
        label={t('labs.form.comparator')}
        options={[
          { value: '', label: t('labs.form.exact') },
          { value: '<', label: t('labs.form.lessThan') },
          { value: '>', label: t('labs.form.greaterThan') },
        ]}
        value={comparator}
        onChange={(symbol) => onChangeText(symbol + digits)}
      />
      {units.length > 1 && (
        <ChoiceField
          control={control}
          name={`entries.${index}.unit`}
          label={t('labs.form.unit')}
          options={units.map((unit) => ({ value: unit, label: unit || t('labs.form.noUnit') }))}
        />
      )}
      {modality !== 'none' && isHemodialysis(modality) && (
        <ChoiceField
          control={control}
          name={`entries.${index}.timing`}
          label={t('labs.form.timing')}
          options={SAMPLE_TIMINGS.map((timing) => ({ value: timing, label: t(`labs.timing.${timing}`) }))}
          isClearable
        />
      )}
    </View>
  );
}
