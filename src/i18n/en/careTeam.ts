export const careTeam = {};
