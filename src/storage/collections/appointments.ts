export const appointmentsCollections = {};
