import { vitalReadingSchema } from '../../domain/vitals/reading';
import { getReadingGroup } from '../../domain/vitals/readingGroups';
import { targetWeightSchema } from '../../domain/vitals/targetWeight';
import { defineCollection } from './defineCollection';

export const vitalsCollections = {
  vitalReading: defineCollection(vitalReadingSchema, {
    getGroup: getReadingGroup,
    getTime: (reading) => reading.takenAt,
  }),
  targetWeight: defineCollection(targetWeightSchema, { getTime: (target) => target.startsOn }),
};
