import type { proposals as english } from '../en/proposals';

export const proposals: typeof english = {};
