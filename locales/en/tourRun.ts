export const tourRun = {};
