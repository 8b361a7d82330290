import { SESSION_BOUNDS } from '../../domain/dialysis/session';
import type { NumericFieldName } from '../../domain/dialysis/unusualValues';
import { WEIGHT_BOUNDS_KG, type DialysisKind } from '../../domain/profile/profile';
import { t } from '../../i18n';
import { formatDuration, formatMeasure } from '../../i18n/format';
import { formatNumber } from '../../lib/formatNumbers';
import { MILLILITERS, type Bounds, type Measure } from '../../lib/measures';

export interface NumericField {
  name: NumericFieldName;
  label: string;
  /** In the stored unit. */
  bounds: Bounds;
  /** Absent for a count and for the duration. */
  measure?: Measure;
  /** In the displayed unit. */
  step?: number;
}

function createVolumeField(
  name: NumericFieldName,
  label: string,
  bounds: Bounds,
  step?: number,
): NumericField {
  return { name, label, bounds, step, measure: MILLILITERS };
}

function createWeightField(name: 'preWeightKg' | 'postWeightKg', measure: Measure): NumericField {
  return { name, label: t(`dialysis.fields.${name}`), bounds: WEIGHT_BOUNDS_KG, measure, step: 0.1 };
}

/** Returns the numbers that a session of `kind` records, in the order of the form and the detail page. */
export function listNumericFields(kind: DialysisKind, weightMeasure: Measure): NumericField[] {
  switch (kind) {
    case 'pdManual':
      return [
        createVolumeField('fillMl', t('dialysis.fields.fillMl'), SESSION_BOUNDS.fillMl, 100),
        createVolumeField('drainMl', t('dialysis.fields.drainMl'), SESSION_BOUNDS.drainMl, 50),
      ];
    case 'pdCycler':
      return [
        createVolumeField('ufMl', t('dialysis.fields.totalUf'), SESSION_BOUNDS.cyclerUfMl),
        createVolumeField('initialDrainMl', t('dialysis.fields.initialDrainMl'), SESSION_BOUNDS.drainMl),
        createVolumeField('totalVolumeMl', t('dialysis.fields.totalVolumeMl'), SESSION_BOUNDS.totalVolumeMl),
        { name: 'cycles', label: t('dialysis.fields.cycles'), bounds: SESSION_BOUNDS.cycles },
        {
          name: 'durationMin',
          label: t('dialysis.fields.therapyTime'),
          bounds: SESSION_BOUNDS.cyclerDurationMin,
        },
      ];
    case 'homeHd':
    case 'clinicHd':
      return [
        createWeightField('preWeightKg', weightMeasure),
        createWeightField('postWeightKg', weightMeasure),
        {
          name: 'durationMin',
          label: t('dialysis.fields.duration'),
          bounds: SESSION_BOUNDS.hemodialysisDurationMin,
        },
        createVolumeField('ufMl', t('dialysis.fields.ufRemoved'), SESSION_BOUNDS.hemodialysisUfMl, 100),
      ];
  }
}

/** Formats a stored value of `field` with its unit. */
export function formatFieldValue({ name, measure }: NumericField, value: number): string {
  if (name === 'durationMin') return formatDuration(value);
  return measure ? formatMeasure(value, measure) : formatNumber(value);
}
