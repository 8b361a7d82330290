export const vitalsCollections = {};
