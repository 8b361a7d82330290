import { appointmentSchema } from '../../domain/appointments/appointment';
import { defineCollection } from './defineCollection';

export const appointmentsCollections = {
  appointment: defineCollection(appointmentSchema, { getTime: (appointment) => appointment.startAt }),
};
