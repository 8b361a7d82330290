export const checklistCollections = {};
