import type { Request } from 'express';

import type { Queryable } from '../database/queries.js';
import type { Role, User } from '../users/schemas.js';
import { findUserByToken } from '../users/sessions.js';
import { ApiError } from './errors.js';

export type AccessLevel = 'public' | 'signed-in' | 'contributor' | 'editor';

const ACCEPTED_ROLES: Partial<Record<AccessLevel, Role[]>> = {
  contributor: ['contributor', 'editor'],
  editor: ['editor'],
};

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  return token;
}

/** Returns the caller if they have `access`. A public operation ignores the token. */
export async function authorizeRequest(
  database: Queryable,
  request: Request,
  access: AccessLevel,
): Promise<User | null> {
  if (access === 'public') return null;
  const user = await findUserByToken(database, getBearerToken(request));
  if (!user) throw new ApiError('unauthenticated', 'The bearer token is unknown or has expired');
  const acceptedRoles = ACCEPTED_ROLES[access];
  if (acceptedRoles && !acceptedRoles.some((role) => user.roles.includes(role))) {
    throw new ApiError('forbidden', `The operation requires the role ${access}`);
  }
  return user;
}
