import type { Request } from 'express';

import type { AppContext, Caller } from '../context.js';
import { ApiError } from './errors.js';

export type AccessLevel = 'public' | 'signed-in' | 'contributor' | 'editor';

const ACCEPTED_ROLES: Partial<Record<AccessLevel, Caller['roles']>> = {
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
  { findCaller }: AppContext,
  request: Request,
  access: AccessLevel,
): Promise<Caller | null> {
  if (access === 'public') return null;
  const user = await findCaller(getBearerToken(request));
  if (!user) throw new ApiError('unauthenticated', 'The bearer token is unknown or has expired');
  const acceptedRoles = ACCEPTED_ROLES[access];
  if (acceptedRoles && !acceptedRoles.some((role) => user.roles.includes(role))) {
    throw new ApiError('forbidden', `The operation requires the role ${access}`);
  }
  return user;
}
