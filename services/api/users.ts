import type { User } from '@/types/account';
import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export type RoleAssignment = Schemas['RoleAssignment'];

export async function fetchUsers(client: ApiClient, includeFormer: boolean): Promise<User[]> {
  return (await client.get<User[]>('/admin/people', { params: { includeFormer } })).data;
}

export async function grantRole(client: ApiClient, assignment: RoleAssignment): Promise<User> {
  return (await client.post<User>('/admin/people/grant', assignment)).data;
}

export async function revokeRole(client: ApiClient, assignment: RoleAssignment): Promise<User> {
  return (await client.post<User>('/admin/people/revoke', assignment)).data;
}

export async function removePublishingBan(client: ApiClient, userId: string): Promise<void> {
  await client.delete(`/admin/people/${encodeURIComponent(userId)}/publishing-bar`);
}
