import type { placeImport as english } from '../en/placeImport';

export const placeImport: typeof english = {};
