export const transplantCollections = {};
