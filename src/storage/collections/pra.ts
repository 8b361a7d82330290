export const praCollections = {};
