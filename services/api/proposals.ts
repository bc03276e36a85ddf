import type { Schemas } from '@/types/api';
import type { Proposal, ProposalSummary } from '@/types/placeEditing';

import type { ApiClient } from './client';

const toProposalUrl = (placeId: string) => `/proposals/${encodeURIComponent(placeId)}`;

export async function fetchOwnProposals(client: ApiClient): Promise<ProposalSummary[]> {
  return (await client.get<ProposalSummary[]>('/me/proposals')).data;
}

export async function fetchProposal(client: ApiClient, placeId: string): Promise<Proposal> {
  return (await client.get<Proposal>(toProposalUrl(placeId))).data;
}

export async function submitProposal(
  client: ApiClient,
  placeId: string,
  input: Schemas['ProposalInput'],
): Promise<Proposal> {
  return (await client.put<Proposal>(toProposalUrl(placeId), input)).data;
}

export async function withdrawProposal(client: ApiClient, placeId: string): Promise<void> {
  await client.delete(toProposalUrl(placeId));
}

export async function fetchProposalPage(
  client: ApiClient,
  cursor?: string,
): Promise<Schemas['ProposalPage']> {
  return (await client.get<Schemas['ProposalPage']>('/proposals', { params: { cursor } })).data;
}

export async function approveProposal(
  client: ApiClient,
  { id, revision }: Proposal,
): Promise<void> {
  await client.post(`${toProposalUrl(id)}/approve`, { revision });
}

export async function rejectProposal(
  client: ApiClient,
  { id, revision }: Proposal,
  reason: string,
): Promise<void> {
  await client.post(`${toProposalUrl(id)}/reject`, { revision, reason });
}

export async function markDecisionsSeen(client: ApiClient, placeIds: string[]): Promise<void> {
  await client.post('/me/seen-decisions', { placeIds });
}
