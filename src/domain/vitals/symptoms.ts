import type { Modality } from '../profile/profile';

export const STANDARD_SYMPTOMS = [
  'tiredness',
  'cramps',
  'itching',
  'swelling',
  'dizziness',
  'nausea',
  'breathlessness',
  'chestPain',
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

export type StandardSymptom = (typeof STANDARD_SYMPTOMS)[number];

const GENERAL_SYMPTOMS: readonly StandardSymptom[] = [
  'tiredness',
  'cramps',
  'itching',
  'swelling',
  'dizziness',
  'nausea',
  'breathlessness',
  'chestPain',
];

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
