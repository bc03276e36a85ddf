import type { Route, Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function fetchRoute(
  client: ApiClient,
  request: Schemas['RouteRequest'],
): Promise<Route> {
  return (await client.post<Route>('/route', request, { isWrite: false })).data;
}
