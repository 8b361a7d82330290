import { praEntrySchema } from '../../domain/transplant/pra';
import { antibodySampleSchema, sampleScheduleSchema } from '../../domain/transplant/sample';
import { defineCollection } from './defineCollection';

export const praCollections = {
  praEntry: defineCollection(praEntrySchema, { getTime: (entry) => entry.date }),
  antibodySample: defineCollection(antibodySampleSchema, { getTime: (sample) => sample.sentOn }),
  sampleSchedule: defineCollection(sampleScheduleSchema),
};
