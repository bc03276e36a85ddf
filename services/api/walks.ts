import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchWalk(client: ApiClient, request: Schemas['WalkRequest']) {
  return (await client.post<Schemas['Walk']>('/walks', request, { isWrite: false })).data;
}

export async function fetchWalkSuggestion(
  client: ApiClient,
  request: Schemas['WalkSuggestionRequest'],
) {
  return (
    await client.post<Schemas['WalkSuggestion']>('/walks/suggestions', request, { isWrite: false })
  ).data;
}

export async function fetchStopOrder(client: ApiClient, request: Schemas['StopOrderRequest']) {
  return (await client.post<Schemas['StopOrder']>('/tours/stop-order', request, { isWrite: false }))
    .data;
}
