import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useRuntime } from '../../../contexts/runtime';
import { useMeasures, useQuery } from '../../../contexts/useQuery';
import type { ReadingDraft, VitalName, VitalReading } from '../../../domain/vitals/reading';
import { getNow } from '../../../services/clock.service';
import { listOwnSymptoms } from '../../../services/vitals/readings.service';
import {
  createReadingSchema,
  createVitalFields,
  isEntryComplete,
  toFormValues,
  type ReadingForm,
  type VitalFields,
} from './readingForm';

interface ReadingFormState {
  form: ReadingForm;
  fields: VitalFields;
  ownSymptoms: string[];
}

/** Focuses a blank `nextName` once `name` is typed in full, because a number pad has no Next key. */
function useFocusAdvance(form: ReadingForm, name: VitalName, nextName: VitalName): void {
  const text = useWatch({ control: form.control, name });
  const [initialText] = useState(text);
  useEffect(() => {
    const isComplete = text !== initialText && isEntryComplete(name, text);
    if (isComplete && form.getValues(nextName) === '') form.setFocus(nextName);
  }, [form, name, nextName, text, initialText]);
}

/** After a blocked Save, checks the whole form on each edit, because one field can resolve another's error. */
function useRevalidation(form: ReadingForm): void {
  const values = useWatch({ control: form.control });
  useEffect(() => {
    if (form.formState.isSubmitted) void form.trigger();
  }, [form, values]);
}

export function useReadingForm(reading: VitalReading | undefined): ReadingFormState {
  const runtime = useRuntime();
  const ownSymptoms = useQuery(listOwnSymptoms);
  const getCurrentTime = (): string => getNow(runtime).toISOString();
  const initial: ReadingDraft = reading ?? { takenAt: getCurrentTime(), symptoms: [] };
  const fields = createVitalFields(initial, useMeasures());
  const form = useSchemaForm(
    createReadingSchema(fields, ownSymptoms, getCurrentTime),
    toFormValues(initial, fields),
  );

  useFocusAdvance(form, 'systolic', 'diastolic');
  useFocusAdvance(form, 'diastolic', 'pulse');
  useRevalidation(form);
  return { form, fields, ownSymptoms };
}
