export const placeImport = {};
