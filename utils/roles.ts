import type { Role, User } from '@/types/account';

export const GRANTABLE_ROLES = ['contributor', 'editor'] as const;
const ROLES: Role[] = ['educator', ...GRANTABLE_ROLES];

export type GrantableRole = (typeof GRANTABLE_ROLES)[number];

/** As on the server, an editor may do everything that a contributor may. */
export function hasRole(user: User | null, role: Role): boolean {
  return user !== null && (user.roles.includes(role) || user.roles.includes('editor'));
}

export function sortRoles(roles: Role[]): Role[] {
  return ROLES.filter((role) => roles.includes(role));
}
