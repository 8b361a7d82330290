import type { BloodPressure, Symptom } from '../domain/vitals/reading';
import { isStandardSymptom } from '../domain/vitals/symptoms';
import { formatNumber, roundToDecimals } from '../lib/formatNumbers';
import type { Measure } from '../lib/measures';
import { formatMeasure } from './format';
import { t } from '.';

const SEVERITY_KEYS = ['mild', 'moderate', 'severe'] as const;

/** "128/78" */
export function formatBloodPressure({ systolic, diastolic }: BloodPressure): string {
  return `${formatNumber(systolic)}/${formatNumber(diastolic)}`;
}

/** "128/78 mmHg" */
export function formatBloodPressureWithUnit(pressure: BloodPressure): string {
  return `${formatBloodPressure(pressure)} ${t('vitals.units.pressure')}`;
}

/** "72 bpm" */
export function formatPulse(pulse: number): string {
  return `${formatNumber(pulse)} ${t('vitals.units.pulse')}`;
}

/** Translates a standard symptom, and returns the patient's own words unchanged. */
export function formatSymptomName(name: string): string {
  return isStandardSymptom(name) ? t(`vitals.symptoms.${name}`) : name;
}

/** "Moderate" for 2. An average between two severities stays a number, such as "1.5". */
export function formatSeverity(severity: number): string {
  const key = SEVERITY_KEYS[severity - 1];
  return key ? t(`vitals.severity.${key}`) : formatNumber(severity, 1, 1);
}

/** "Cramps (moderate)" */
export function formatSymptom({ name, severity }: Symptom): string {
  return t('vitals.symptomWithSeverity', {
    symptom: formatSymptomName(name),
    severity: formatSeverity(severity).toLocaleLowerCase(),
  });
}

/** "0.4 kg above target" */
export function formatTargetDifference(weightKg: number, targetKg: number, measure: Measure): string {
  const differenceKg = Math.abs(weightKg - targetKg);
  if (roundToDecimals(measure.toDisplay(differenceKg), measure.displayDecimals) === 0) {
    return t('vitals.target.equal');
  }
  const amount = formatMeasure(differenceKg, measure);
  return t(weightKg > targetKg ? 'vitals.target.above' : 'vitals.target.below', { amount });
}
