import { fluidEntrySchema } from '../../domain/fluid/fluid';
import { defineCollection } from './defineCollection';

export const fluidCollections = {
  fluidEntry: defineCollection(fluidEntrySchema, { getTime: (entry) => entry.at }),
};
