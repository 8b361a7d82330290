export const pra = {};
