export const scales = {};
