import type { User } from '@/types/account';
import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/request', { email }, { isWrite: false });
}

export async function verifySignInCode(
  client: ApiClient,
  verification: Schemas['CodeVerification'],
): Promise<Schemas['Session']> {
  return (await client.post<Schemas['Session']>('/auth/verify', verification, { isWrite: false }))
    .data;
}

export async function revokeToken(client: ApiClient, token: string): Promise<void> {
  await client.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchCurrentUser(client: ApiClient): Promise<User> {
  return (await client.get<User>('/me')).data;
}

export async function updateProfile(
  client: ApiClient,
  profile: Schemas['ProfileUpdate'],
): Promise<User> {
  return (await client.patch<User>('/me', profile)).data;
}

export async function fetchAccountExport(client: ApiClient): Promise<Schemas['AccountExport']> {
  return (await client.get<Schemas['AccountExport']>('/me/export')).data;
}

export async function deleteCurrentUser(client: ApiClient): Promise<void> {
  await client.delete('/me');
}
