export const placeList = {};
