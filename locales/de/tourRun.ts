import type { tourRun as english } from '../en/tourRun';

export const tourRun: typeof english = {};
