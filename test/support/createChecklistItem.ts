import { checklistItemSchema, type ChecklistItem } from '../../src/domain/transplant/checklist';

/** Returns an item that is done when `fields` has `doneAt`. */
export function createChecklistItem(fields: Partial<ChecklistItem> = {}) {
  return checklistItemSchema.parse({
    id: 'item',
    updatedAt: '2027-01-12T00:00:00.000Z',
    title: 'Stress test',
    order: 0,
    done: fields.doneAt !== undefined,
    ...fields,
  });
}
