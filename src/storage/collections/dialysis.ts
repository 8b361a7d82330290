export const dialysisCollections = {};
