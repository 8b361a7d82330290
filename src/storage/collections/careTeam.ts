import { careContactSchema } from '../../domain/careTeam/careContact';
import { transplantEventSchema } from '../../domain/transplant/event';
import { defineCollection } from './defineCollection';

export const careTeamCollections = {
  careContact: defineCollection(careContactSchema),
  transplantEvent: defineCollection(transplantEventSchema, {
    getGroup: (event) => (event.reportedOn === undefined ? 'unreported' : 'reported'),
    getTime: (event) => event.date,
  }),
};
