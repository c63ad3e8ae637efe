export const quickAdd = {};
