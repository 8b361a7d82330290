import { lapsedPeriodSchema } from '../../domain/entitlement/lapsedPeriod';
import { defineCollection } from './defineCollection';

export const billingCollections = {
  lapsedPeriod: defineCollection(lapsedPeriodSchema),
};
