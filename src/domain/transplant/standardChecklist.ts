import type { ChecklistGroup } from './checklist';

/**
 * In display order. The ids are stored, so they never change. Each `validityMonths` is a starting point that
 * no clinician has reviewed.
 */
const ITEMS = [
  { id: 'stressTest', group: 'heart', validityMonths: 12 },
  { id: 'echocardiogram', group: 'heart', validityMonths: 12 },
  { id: 'ecg', group: 'heart', validityMonths: 12 },
  { id: 'dental', group: 'infection', validityMonths: 12 },
  { id: 'tuberculosis', group: 'infection', validityMonths: 12 },
  { id: 'virusTests', group: 'infection', validityMonths: 12 },
  { id: 'vaccines', group: 'infection', validityMonths: 12 },
  { id: 'chestXray', group: 'imaging', validityMonths: 12 },
  { id: 'ultrasound', group: 'imaging', validityMonths: 24 },
  { id: 'bowelScreening', group: 'cancer', validityMonths: 24 },
  { id: 'mammogram', group: 'cancer', validityMonths: 24 },
  { id: 'cervicalScreening', group: 'cancer', validityMonths: 36 },
  { id: 'prostateTest', group: 'cancer', validityMonths: 12 },
  { id: 'bloodType', group: 'matching' },
  { id: 'tissueTyping', group: 'matching' },
  { id: 'doctorVisits', group: 'team', validityMonths: 24 },
  { id: 'socialWorker', group: 'team', validityMonths: 24 },
  { id: 'dietitian', group: 'team', validityMonths: 24 },
  { id: 'referral', group: 'approval' },
  { id: 'coverage', group: 'approval' },
  { id: 'education', group: 'approval' },
  { id: 'supportPlan', group: 'approval' },
  { id: 'committee', group: 'approval' },
] as const;

export type StandardItemId = (typeof ITEMS)[number]['id'];

export interface StandardItem {
  id: StandardItemId;
  group: ChecklistGroup;
  validityMonths?: number;
}

export const STANDARD_CHECKLIST: readonly StandardItem[] = ITEMS;

export function findStandardItem(id: string): StandardItem | undefined {
  return STANDARD_CHECKLIST.find((item) => item.id === id);
}
