import type { historicalMaps as english } from '../en/historicalMaps';

export const historicalMaps: typeof english = {};
