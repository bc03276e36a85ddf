export const placeForm = {};
