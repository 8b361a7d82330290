import type { Modality } from '../profile/profile';

const GENERAL_SYMPTOMS = [
  'tiredness',
  'cramps',
  'itching',
  'swelling',
  'dizziness',
  'nausea',
  'breathlessness',
  'chestPain',
] as const;

export const STANDARD_SYMPTOMS = [
  ...GENERAL_SYMPTOMS,
  'bellyPain',
  'exitSiteInfection',
  'noFistulaBuzz',
  'drainPain',
  'troubleSleeping',
  'restlessLegs',
  'drySkin',
  'thirst',
  'poorAppetite',
  'constipation',
  'diarrhea',
  'headache',
  'jointPain',
  'lowMood',
] as const;

type StandardSymptom = (typeof STANDARD_SYMPTOMS)[number];

export function isStandardSymptom(name: string): name is StandardSymptom {
  return STANDARD_SYMPTOMS.some((symptom) => symptom === name);
}

export function isPeritoneal(modality: Modality): boolean {
  return modality === 'pdManual' || modality === 'pdCycler';
}

/** Returns the symptoms that the form offers first. They include the warning signs of `modality`. */
export function listCommonSymptoms(modality: Modality): readonly StandardSymptom[] {
  if (modality === 'none') return GENERAL_SYMPTOMS;
  return [...GENERAL_SYMPTOMS, isPeritoneal(modality) ? 'bellyPain' : 'noFistulaBuzz', 'exitSiteInfection'];
}
