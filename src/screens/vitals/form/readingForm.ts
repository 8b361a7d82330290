import { z } from 'zod';

import {
  createMeasureInput,
  createNoteInput,
  createNumberInput,
  createPastInput,
  createTextInput,
  formatMeasureInput,
} from '../../../components/forms/inputSchemas';
import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import type { Measures } from '../../../domain/profile/profile';
import {
  symptomSchema,
  VITAL_BOUNDS,
  type ReadingDraft,
  type Symptom,
  type VitalName,
} from '../../../domain/vitals/reading';
import { STANDARD_SYMPTOMS } from '../../../domain/vitals/symptoms';
import { t } from '../../../i18n';
import { getUnitLabel } from '../../../i18n/format';
import { formatSymptomName } from '../../../i18n/formatVitals';
import type { Instant } from '../../../lib/dates';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { Measure } from '../../../lib/measures';

export interface ReadingFormValues extends Record<VitalName, string> {
  takenAt: Instant;
  symptoms: Symptom[];
  /** A symptom that is typed and not yet added. Save includes it. */
  ownSymptom: string;
  notes: string;
}

export type ReadingForm = SchemaForm<ReadingFormValues, ReadingDraft>;

interface VitalField {
  label: string;
  unit: string;
  decimals: number;
  initialText: string;
  /** Converts the text to the stored metric value. */
  input: z.ZodType<number | undefined, string>;
}

export type VitalFields = Record<VitalName, VitalField>;

/** Describes the number fields of a form that opens with the values of `initial`. */
export function createVitalFields(initial: ReadingDraft, { weight, temperature }: Measures): VitalFields {
  function createIntegerField(name: VitalName, unit: string): VitalField {
    const label = t(`vitals.measures.${name}`);
    const input = createNumberInput({ label, unit, ...VITAL_BOUNDS[name] });
    return { label, unit, decimals: 0, initialText: formatNumberInput(initial[name]), input };
  }

  function createMeasureField(name: VitalName, measure: Measure): VitalField {
    const label = t(`vitals.measures.${name}`);
    return {
      label,
      unit: getUnitLabel(measure),
      decimals: measure.inputDecimals,
      initialText: formatMeasureInput(initial[name], measure),
      input: createMeasureInput({ label, measure, bounds: VITAL_BOUNDS[name], initialValue: initial[name] }),
    };
  }

  return {
    systolic: createIntegerField('systolic', t('vitals.units.pressure')),
    diastolic: createIntegerField('diastolic', t('vitals.units.pressure')),
    pulse: createIntegerField('pulse', t('vitals.units.pulse')),
    weightKg: createMeasureField('weightKg', weight),
    tempC: createMeasureField('tempC', temperature),
  };
}

export function toFormValues(initial: ReadingDraft, fields: VitalFields): ReadingFormValues {
  return {
    takenAt: initial.takenAt,
    systolic: fields.systolic.initialText,
    diastolic: fields.diastolic.initialText,
    pulse: fields.pulse.initialText,
    weightKg: fields.weightKg.initialText,
    tempC: fields.tempC.initialText,
    symptoms: initial.symptoms,
    ownSymptom: '',
    notes: initial.notes ?? '',
  };
}

/**
 * Adds typed `text` as a mild symptom. Text that matches a standard symptom or one of `ownNames` takes that
 * name, so that it keeps its trend and its safety prompt.
 */
export function addTypedSymptom(symptoms: Symptom[], text: string, ownNames: readonly string[]): Symptom[] {
  const typedName = text.trim();
  const chosenNames = symptoms.map(({ name }) => name);
  const name =
    [...STANDARD_SYMPTOMS, ...ownNames, ...chosenNames].find(
      (knownName) => formatSymptomName(knownName).toLowerCase() === typedName.toLowerCase(),
    ) ?? typedName;
  return name === '' || chosenNames.includes(name) ? symptoms : [...symptoms, { name, severity: 1 }];
}

function checkBloodPressure(systolic?: number, diastolic?: number): [VitalName, string] | undefined {
  if (systolic === undefined && diastolic === undefined) return undefined;
  if (systolic === undefined) return ['systolic', t('vitals.form.errors.systolicMissing')];
  if (diastolic === undefined) return ['diastolic', t('vitals.form.errors.diastolicMissing')];
  return systolic > diastolic ? undefined : ['systolic', t('vitals.form.errors.systolicNotHigher')];
}

export function createReadingSchema(
  fields: VitalFields,
  ownNames: readonly string[],
  getLatestTime: () => Instant,
): z.ZodType<ReadingDraft, ReadingFormValues> {
  return z
    .object({
      systolic: fields.systolic.input,
      diastolic: fields.diastolic.input,
      pulse: fields.pulse.input,
      weightKg: fields.weightKg.input,
      tempC: fields.tempC.input,
      takenAt: createPastInput(t('vitals.form.time'), getLatestTime),
      symptoms: z.array(symptomSchema),
      ownSymptom: createTextInput(t('vitals.form.ownSymptom')),
      notes: createNoteInput(),
    })
    .transform(({ ownSymptom = '', ...values }, context) => {
      const error = checkBloodPressure(values.systolic, values.diastolic);
      if (error) context.addIssue({ code: 'custom', path: [error[0]], message: error[1] });
      return { ...values, symptoms: addTypedSymptom(values.symptoms, ownSymptom, ownNames) };
    });
}

/** True when `text` is a valid value of `name` and one more digit would exceed its bounds. */
export function isEntryComplete(name: VitalName, text: string): boolean {
  const { min, max } = VITAL_BOUNDS[name];
  const value = Number(text);
  return Number.isInteger(value) && value >= min && value <= max && value * 10 > max;
}
