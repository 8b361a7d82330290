import { bagItemSchema } from '../../domain/transplant/bag';
import { checklistItemSchema } from '../../domain/transplant/checklist';
import { defineCollection } from './defineCollection';

export const checklistCollections = {
  checklistItem: defineCollection(checklistItemSchema),
  bagItem: defineCollection(bagItemSchema),
};
