import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useQuery } from '../../../contexts/useQuery';
import { MAX_NAME_LENGTH } from '../../../domain/record';
import { SEVERITIES, type Severity } from '../../../domain/vitals/reading';
import { listCommonSymptoms, STANDARD_SYMPTOMS } from '../../../domain/vitals/symptoms';
import { formatSeverity, formatSymptomName } from '../../../i18n/formatVitals';
import { findProfile } from '../../../services/profile.service';
import { addTypedSymptom, type ReadingForm } from './readingForm';

interface SymptomsFieldProps {
  form: ReadingForm;
  ownSymptoms: readonly string[];
}

/** Symptom chips, a field for the patient's own symptom, and a severity control for each one chosen. */
export function SymptomsField({ form, ownSymptoms }: SymptomsFieldProps): ReactElement {
  const { t } = useTranslation();
  const modality = useQuery(findProfile)?.modality ?? 'none';
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    field: { value: symptoms, onChange },
  } = useController({ control: form.control, name: 'symptoms' });

  const chosenNames = symptoms.map(({ name }) => name);
  const offeredNames = new Set([
    ...listCommonSymptoms(modality),
    ...ownSymptoms,
    ...(isExpanded ? STANDARD_SYMPTOMS : []),
    ...chosenNames,
  ]);

  function toggleSymptom(name: string): void {
    const others = symptoms.filter((symptom) => symptom.name !== name);
    onChange(chosenNames.includes(name) ? others : [...others, { name, severity: 1 }]);
  }

  function setSeverity(name: string, severity: Severity): void {
    onChange(symptoms.map((symptom) => (symptom.name === name ? { name, severity } : symptom)));
  }

  function addOwnSymptom(): void {
    onChange(addTypedSymptom(symptoms, form.getValues('ownSymptom'), ownSymptoms));
    form.setValue('ownSymptom', '', { shouldDirty: true });
  }

  return (
    <>
      <Field label={t('vitals.measures.symptoms')} hint={t('vitals.form.symptomsHint')}>
        <View className="flex-row flex-wrap gap-2">
          {[...offeredNames].map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={formatSymptomName(name)}
              isSelected={chosenNames.includes(name)}
              onPress={() => toggleSymptom(name)}
            />
          ))}
        </View>
        {!isExpanded && (
          <Button
            variant="plain"
            icon={ChevronDown}
            label={t('vitals.form.moreSymptoms')}
            className="self-start px-0"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Field>
      {isExpanded && (
        <View className="gap-2">
          <TextField
            control={form.control}
            name="ownSymptom"
            label={t('vitals.form.ownSymptom')}
            placeholder={t('vitals.form.ownSymptomPlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={addOwnSymptom}
          />
          <Button
            variant="tinted"
            icon={Plus}
            label={t('vitals.form.addOwnSymptom')}
            onPress={addOwnSymptom}
          />
        </View>
      )}
      {symptoms.map(({ name, severity }) => (
        <Field key={name} label={formatSymptomName(name)}>
          <SegmentedControl
            label={t('vitals.form.severityOf', { symptom: formatSymptomName(name) })}
            options={SEVERITIES.map((value) => ({ value, label: formatSeverity(value) }))}
            value={severity}
            onChange={(value) => setSeverity(name, value)}
          />
        </Field>
      ))}
    </>
  );
}
