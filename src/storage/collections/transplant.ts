import { listingChangeSchema } from '../../domain/transplant/listing';
import { transplantSchema } from '../../domain/transplant/transplant';
import { defineCollection } from './defineCollection';

export const transplantCollections = {
  transplant: defineCollection(transplantSchema),
  listingChange: defineCollection(listingChangeSchema),
};
