export const careTeamCollections = {};
