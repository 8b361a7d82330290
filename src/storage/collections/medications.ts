import { doseEventSchema } from '../../domain/medications/dose';
import { medicationSchema } from '../../domain/medications/medication';
import { defineCollection } from './defineCollection';

export const medicationsCollections = {
  medication: defineCollection(medicationSchema),
  // Indexed by local date, so that a dose stays on its day after a time zone change.
  doseEvent: defineCollection(doseEventSchema, {
    getGroup: (event) => event.medId,
    getTime: (event) => event.date,
  }),
};
