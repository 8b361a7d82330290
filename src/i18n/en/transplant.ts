export const transplant = {};
