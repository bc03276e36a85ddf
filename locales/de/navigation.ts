import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {};
