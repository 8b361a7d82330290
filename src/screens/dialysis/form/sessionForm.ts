import { z } from 'zod';

import {
  createMeasureInput,
  createNoteInput,
  createNumberInput,
  createPastInput,
  createTextInput,
  formatMeasureInput,
} from '../../../components/forms/inputSchemas';
import {
  ACCESS_SITE_PRESETS,
  isHemodialysis,
  SOLUTION_PRESETS,
  type Effluent,
  type SessionDraft,
} from '../../../domain/dialysis/session';
import type { NumericFieldName } from '../../../domain/dialysis/unusualValues';
import type { DialysisKind } from '../../../domain/profile/profile';
import { t } from '../../../i18n';
import type { Instant } from '../../../lib/dates';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { Measure } from '../../../lib/measures';
import { listNumericFields, type NumericField } from '../numericFields';
import { createDurationInput, formatDurationInput, type DurationText } from './durationInput';

/** The fields of every kind, so that typed text survives a change of kind. */
export interface SessionFormValues extends Record<Exclude<NumericFieldName, 'durationMin'>, string> {
  startAt: Instant;
  durationMin: DurationText;
  solution: string | null;
  otherSolution: string;
  accessSite: string | null;
  otherAccessSite: string;
  effluent: Effluent | null;
  notes: string;
}

interface SessionFormContext {
  /** The values that the form opened with, and the selected kind. */
  initial: SessionDraft;
  weightMeasure: Measure;
  getLatestStart(): Instant;
}

interface ParsedSessionForm {
  /** An invalid field is absent. */
  draft: SessionDraft;
  errors: Partial<Record<keyof SessionFormValues, string>>;
}

export function getStartLabel(kind: DialysisKind): string {
  return t(kind === 'pdManual' ? 'dialysis.fields.startAt' : 'dialysis.fields.started');
}

/** Splits a stored value into the selected chip and the text of its "Other" field. */
function splitPreset(value: string | undefined, presets: readonly string[]): [string | null, string] {
  if (value === undefined) return [null, ''];
  return presets.includes(value) ? [value, ''] : ['other', value];
}

export function toFormValues(initial: SessionDraft, weightMeasure: Measure): SessionFormValues {
  const [solution, otherSolution] = splitPreset(initial.solution, SOLUTION_PRESETS);
  const [accessSite, otherAccessSite] = splitPreset(initial.accessSite, ACCESS_SITE_PRESETS);
  return {
    startAt: initial.startAt,
    fillMl: formatNumberInput(initial.fillMl),
    drainMl: formatNumberInput(initial.drainMl),
    totalVolumeMl: formatNumberInput(initial.totalVolumeMl),
    cycles: formatNumberInput(initial.cycles),
    initialDrainMl: formatNumberInput(initial.initialDrainMl),
    ufMl: formatNumberInput(initial.ufMl),
    preWeightKg: formatMeasureInput(initial.preWeightKg, weightMeasure),
    postWeightKg: formatMeasureInput(initial.postWeightKg, weightMeasure),
    durationMin: formatDurationInput(initial.durationMin),
    solution,
    otherSolution,
    accessSite,
    otherAccessSite,
    effluent: initial.effluent ?? null,
    notes: initial.notes ?? '',
  };
}

function createFieldInput(
  { name, label, bounds, measure }: NumericField,
  initial: SessionDraft,
): z.ZodType<number | undefined> {
  if (name === 'durationMin') return createDurationInput(label, bounds);
  if (!measure) return createNumberInput({ label, ...bounds });
  // Only a weight loses precision as text. A UF must be checked again, because its bounds depend on the kind.
  const initialValue = name === 'preWeightKg' || name === 'postWeightKg' ? initial[name] : undefined;
  return createMeasureInput({ label, bounds, measure, initialValue });
}

/** Reads the fields of the selected kind and ignores the others. */
export function parseSessionForm(
  values: SessionFormValues,
  { initial, weightMeasure, getLatestStart }: SessionFormContext,
): ParsedSessionForm {
  const { kind } = initial;
  const errors: ParsedSessionForm['errors'] = {};

  function parseField<Value>(name: keyof SessionFormValues, input: z.ZodType<Value>): Value | undefined {
    const result = input.safeParse(values[name]);
    if (!result.success) errors[name] = result.error.issues[0]?.message;
    return result.data;
  }

  function parsePreset(
    name: 'solution' | 'accessSite',
    otherName: 'otherSolution' | 'otherAccessSite',
  ): string | undefined {
    if (values[name] !== 'other') return values[name] ?? undefined;
    return parseField(otherName, createTextInput(t(`dialysis.form.${otherName}`))) ?? 'other';
  }

  parseField('startAt', createPastInput(getStartLabel(kind), getLatestStart));
  const draft: SessionDraft = {
    kind,
    startAt: values.startAt,
    solution: kind === 'pdManual' ? parsePreset('solution', 'otherSolution') : undefined,
    accessSite: isHemodialysis(kind) ? parsePreset('accessSite', 'otherAccessSite') : undefined,
    effluent: values.effluent ?? undefined,
    notes: parseField('notes', createNoteInput()),
  };

  const fields = listNumericFields(kind, weightMeasure);
  for (const field of fields) draft[field.name] = parseField(field.name, createFieldInput(field, initial));

  const isEmpty = !draft.effluent && !draft.notes && fields.every(({ name }) => draft[name] === undefined);
  if (isEmpty && fields[0] && Object.keys(errors).length === 0) {
    errors[fields[0].name] = t('dialysis.form.errors.empty');
  }
  return { draft, errors };
}

export function createSessionSchema(context: SessionFormContext): z.ZodType<SessionDraft, SessionFormValues> {
  return z.custom<SessionFormValues>().transform((values, issues) => {
    const { draft, errors } = parseSessionForm(values, context);
    for (const [name, message] of Object.entries(errors)) {
      issues.addIssue({ code: 'custom', path: [name], message });
    }
    return draft;
  });
}
