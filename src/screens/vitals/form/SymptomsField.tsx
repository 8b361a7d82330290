import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { useQuery } from '../../../contexts/useQuery';
import type { Severity } from '../../../domain/vitals/reading';
import { listCommonSymptoms, STANDARD_SYMPTOMS } from '../../../domain/vitals/symptoms';
import { findProfile } from '../../../services/profile.service';
import { addTypedSymptom, type ReadingForm } from './readingForm';
import { SymptomChip } from './SymptomChip';

interface SymptomsFieldProps {
  form: ReadingForm;
  ownSymptoms: readonly string[];
}

/** The common symptoms, and on request the others with a field for the patient's own. */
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

  async function addOwnSymptom(): Promise<void> {
    if (!(await form.trigger('ownSymptom'))) return;
    onChange(addTypedSymptom(symptoms, form.getValues('ownSymptom'), ownSymptoms));
    form.setValue('ownSymptom', '', { shouldDirty: true });
  }

  return (
    <>
      <Field label={t('vitals.measures.symptoms')} hint={t('vitals.form.symptomsHint')}>
        <View className="flex-row flex-wrap gap-2">
          {[...offeredNames].map((name) => (
            <SymptomChip
              key={name}
              name={name}
              severity={symptoms.find((symptom) => symptom.name === name)?.severity}
              onToggle={() => toggleSymptom(name)}
              onChangeSeverity={(severity) => setSeverity(name, severity)}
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
            returnKeyType="done"
            onSubmitEditing={() => void addOwnSymptom()}
          />
          <Button
            variant="tinted"
            icon={Plus}
            label={t('vitals.form.addOwnSymptom')}
            onPress={() => void addOwnSymptom()}
          />
        </View>
      )}
    </>
  );
}
