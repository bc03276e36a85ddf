export const tourEditor = {};
