import { labResultSchema, labTestSchema } from '../../domain/labs/lab';
import { defineCollection } from './defineCollection';

export const labsCollections = {
  labTest: defineCollection(labTestSchema),
  labResult: defineCollection(labResultSchema, {
    getGroup: (result) => result.testId,
    getTime: (result) => result.drawnAt,
  }),
};
