export const remindersCollections = {};
