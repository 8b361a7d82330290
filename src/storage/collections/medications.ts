export const medicationsCollections = {};
