import { pastFluidLimitSchema } from '../../domain/profile/fluidLimit';
import { profileSchema } from '../../domain/profile/profile';
import { defineCollection } from './defineCollection';

export const profileCollections = {
  profile: defineCollection(profileSchema),
  pastFluidLimit: defineCollection(pastFluidLimitSchema, { getTime: (limit) => limit.changedOn }),
};
