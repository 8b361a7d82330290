export const dialysis = {};
