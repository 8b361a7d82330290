export const labsCollections = {};
