import type { tourEditor as english } from '../en/tourEditor';

export const tourEditor: typeof english = {};
