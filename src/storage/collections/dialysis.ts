import { dialysisSessionSchema } from '../../domain/dialysis/session';
import { defineCollection } from './defineCollection';

export const dialysisCollections = {
  dialysisSession: defineCollection(dialysisSessionSchema, {
    getGroup: (session) => session.kind,
    getTime: (session) => session.startAt,
  }),
};
