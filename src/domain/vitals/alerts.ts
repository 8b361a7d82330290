import type { Modality } from '../profile/profile';
import type { VitalReading } from './reading';
import { isPeritoneal } from './symptoms';

/** The lowest temperature that is displayed as 37.8 °C, and also the lowest that is displayed as 100.0 °F. */
const FEVER_THRESHOLD_C = 37.75;

type AlertReason =
  'chestPain' | 'severeBreathlessness' | 'fever' | 'bellyPain' | 'exitSiteInfection' | 'noFistulaBuzz';

export interface VitalsAlert {
  level: 'emergency' | 'careTeam';
  reasons: AlertReason[];
}

export type AlertValues = Pick<VitalReading, 'tempC' | 'symptoms'>;

/** Returns whom to call and why. An emergency replaces the care team, so that there is one instruction. */
export function getVitalsAlert(
  { tempC, symptoms }: AlertValues,
  modality: Modality,
): VitalsAlert | undefined {
  const hasSymptom = (name: string, minSeverity = 1): boolean =>
    symptoms.some((symptom) => symptom.name === name && symptom.severity >= minSeverity);

  const emergencyReasons: AlertReason[] = [];
  if (hasSymptom('chestPain')) emergencyReasons.push('chestPain');
  if (hasSymptom('breathlessness', 3)) emergencyReasons.push('severeBreathlessness');
  if (emergencyReasons.length > 0) return { level: 'emergency', reasons: emergencyReasons };

  const reasons: AlertReason[] = [];
  if (tempC !== undefined && tempC >= FEVER_THRESHOLD_C) reasons.push('fever');
  if (hasSymptom('bellyPain') && isPeritoneal(modality)) reasons.push('bellyPain');
  if (hasSymptom('exitSiteInfection')) reasons.push('exitSiteInfection');
  if (hasSymptom('noFistulaBuzz')) reasons.push('noFistulaBuzz');
  return reasons.length > 0 ? { level: 'careTeam', reasons } : undefined;
}
