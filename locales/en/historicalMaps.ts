export const historicalMaps = {};
