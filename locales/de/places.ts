import type { places as english } from '../en/places';

export const places: typeof english = {};
