import type { nearby as english } from '../en/nearby';

export const nearby: typeof english = {};
