import { hasBloodPressure, type VitalReading } from './reading';

/** The contents that are looked up newest first, and that a long history may never hold. */
export type IndexedContent = 'pressure' | 'weight' | 'symptoms';

/** Every result of `getReadingGroup`. */
const READING_GROUPS = [
  'other',
  'pressure',
  'weight',
  'symptoms',
  'pressure-weight',
  'pressure-symptoms',
  'weight-symptoms',
  'pressure-weight-symptoms',
];

/** Names the index group after what `reading` holds, so that a lookup never visits a reading without it. */
export function getReadingGroup(reading: VitalReading): string {
  const contents: IndexedContent[] = [];
  if (hasBloodPressure(reading)) contents.push('pressure');
  if (reading.weightKg !== undefined) contents.push('weight');
  if (reading.symptoms.length > 0) contents.push('symptoms');
  return contents.join('-') || 'other';
}

export function listGroupsWith(content: IndexedContent): string[] {
  return READING_GROUPS.filter((group) => group.includes(content));
}
