export const billingCollections = {};
