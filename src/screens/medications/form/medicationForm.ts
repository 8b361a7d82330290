import { z } from 'zod';

import {
  createNoteInput,
  createNumberInput,
  createTextInput,
  requireInput,
} from '../../../components/forms/inputSchemas';
import { createTimesInput, createWeekdaysInput } from '../../../components/forms/scheduleSchemas';
import {
  DOSAGE_FORMS,
  EVERY_WEEKDAY,
  INTERVAL_WEEKS_BOUNDS,
  isAsNeeded,
  PER_DOSE_BOUNDS,
  STOCK_BOUNDS,
  STRENGTH_BOUNDS,
  STRENGTH_DECIMALS,
  type DosageForm,
  type Medication,
  type Schedule,
} from '../../../domain/medications/medication';
import { t } from '../../../i18n';
import { getWeekday, type CalendarDate, type ClockTime } from '../../../lib/dates';
import { formatNumberInput } from '../../../lib/formatNumbers';
import type { MedicationDetails } from '../../../services/medications/editMedication.service';
import { createPillCountInput, PILL_DECIMALS } from './pillCountInput';

export const FREQUENCIES = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;
export const COMMON_UNITS = ['mg', 'mcg', 'mL', 'units'];
export const OTHER_UNIT = 'other';

type Frequency = (typeof FREQUENCIES)[number];

export interface MedicationFormValues {
  name: string;
  dose: string;
  /** One of `COMMON_UNITS`, or `OTHER_UNIT` for the text in `otherUnit`. */
  unit: string;
  otherUnit: string;
  form: DosageForm;
  perDose: string;
  note: string;
  frequency: Frequency;
  days: number[];
  weeks: string;
  firstDate: CalendarDate;
  times: ClockTime[];
  onHand: string;
  refillAt: string;
}

export interface MedicationFormOutput {
  details: MedicationDetails;
  onHand: number | undefined;
}

function getFrequency(schedule: Schedule): Frequency {
  if (isAsNeeded(schedule)) return 'asNeeded';
  if (schedule.interval) return 'interval';
  return schedule.days.length === EVERY_WEEKDAY.length ? 'daily' : 'weekdays';
}

export function getInitialValues(
  today: CalendarDate,
  medication?: Medication,
  pillsLeft?: number,
): MedicationFormValues {
  const {
    name = '',
    dose,
    unit = 'mg',
    form = 'tablet',
    perDose = 1,
    note = '',
    interval,
    refillAt,
  } = medication ?? {};
  const frequency = medication ? getFrequency(medication) : 'daily';
  const isCommonUnit = COMMON_UNITS.includes(unit);
  return {
    name,
    dose: formatNumberInput(dose, STRENGTH_DECIMALS),
    unit: isCommonUnit ? unit : OTHER_UNIT,
    otherUnit: isCommonUnit ? '' : unit,
    form,
    perDose: formatNumberInput(perDose, PILL_DECIMALS),
    note,
    frequency,
    days: medication && frequency === 'weekdays' ? medication.days : [],
    weeks: formatNumberInput(interval?.weeks ?? INTERVAL_WEEKS_BOUNDS.min),
    firstDate: interval?.firstDate ?? today,
    times: medication && frequency !== 'asNeeded' ? medication.times : ['08:00'],
    onHand: formatNumberInput(pillsLeft, PILL_DECIMALS),
    refillAt: formatNumberInput(refillAt, PILL_DECIMALS),
  };
}

/** Validates only the fields that the chosen frequency shows. */
function createScheduleInput(): z.ZodType<Schedule> {
  const weeksLabel = t('medications.form.weeks');
  const weeks = requireInput(weeksLabel, createNumberInput({ label: weeksLabel, ...INTERVAL_WEEKS_BOUNDS }));
  const times = createTimesInput();
  return z
    .discriminatedUnion('frequency', [
      z.object({ frequency: z.literal('daily'), times }),
      z.object({ frequency: z.literal('weekdays'), times, days: createWeekdaysInput() }),
      z.object({ frequency: z.literal('interval'), times, weeks, firstDate: z.string() }),
      z.object({ frequency: z.literal('asNeeded') }),
    ])
    .transform((values): Schedule => {
      // `interval` is always a key, so that an edit removes the previous interval.
      const daily = { days: EVERY_WEEKDAY, interval: undefined };
      switch (values.frequency) {
        case 'daily':
          return { ...daily, times: values.times };
        case 'weekdays':
          return { ...daily, times: values.times, days: values.days };
        case 'interval':
          return {
            times: values.times,
            days: [getWeekday(values.firstDate)],
            interval: { weeks: values.weeks, firstDate: values.firstDate },
          };
        case 'asNeeded':
          return { ...daily, times: [] };
      }
    });
}

export function createMedicationFormSchema(): z.ZodType<MedicationFormOutput, MedicationFormValues> {
  const nameLabel = t('medications.form.name');
  const perDoseLabel = t('medications.form.perDose');
  const fields = z
    .object({
      name: requireInput(nameLabel, createTextInput(nameLabel)),
      dose: createNumberInput({
        label: t('medications.form.dose'),
        ...STRENGTH_BOUNDS,
        decimals: STRENGTH_DECIMALS,
      }),
      unit: z.string(),
      otherUnit: createTextInput(t('medications.form.unitName')),
      form: z.enum(DOSAGE_FORMS),
      perDose: requireInput(perDoseLabel, createPillCountInput(perDoseLabel, PER_DOSE_BOUNDS)),
      note: createNoteInput(t('medications.form.note')),
      onHand: createPillCountInput(t('medications.form.onHand'), STOCK_BOUNDS),
      refillAt: createPillCountInput(t('medications.form.refillAt'), STOCK_BOUNDS),
    })
    .refine(({ onHand, refillAt }) => onHand !== undefined || refillAt === undefined, {
      path: ['onHand'],
      error: t('medications.form.refillNeedsCount'),
    })
    .refine(({ unit, otherUnit }) => unit !== OTHER_UNIT || otherUnit !== undefined, {
      path: ['otherUnit'],
      error: t('forms.errors.required', { label: t('medications.form.unitName') }),
    });

  return z.custom<MedicationFormValues>().transform((values, context) => {
    const parsedFields = fields.safeParse(values);
    const schedule = createScheduleInput().safeParse(values);
    for (const { path, message } of [parsedFields, schedule].flatMap(({ error }) => error?.issues ?? [])) {
      context.addIssue({ code: 'custom', path, message });
    }
    if (!parsedFields.success || !schedule.success) return z.NEVER;

    const { onHand, unit, otherUnit, ...details } = parsedFields.data;
    const chosenUnit = unit === OTHER_UNIT ? otherUnit : unit;
    return {
      onHand,
      details: { ...details, ...schedule.data, unit: details.dose === undefined ? undefined : chosenUnit },
    };
  });
}
