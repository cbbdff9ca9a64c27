export const weighing = {};
