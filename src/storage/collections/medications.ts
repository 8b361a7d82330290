import { doseEventSchema } from '../../domain/medications/dose';
import { archivedRegimenSchema, medicationSchema } from '../../domain/medications/medication';
import { defineCollection } from './defineCollection';

export const medicationsCollections = {
  medication: defineCollection(medicationSchema),
  archivedRegimen: defineCollection(archivedRegimenSchema, {
    getGroup: (version) => version.medId,
    getTime: (version) => version.appliesAfter,
  }),
  // Indexed by local date, so that a dose stays on its day after a time zone change.
  doseEvent: defineCollection(doseEventSchema, {
    getGroup: (event) => event.medId,
    getTime: (event) => event.date,
  }),
};
