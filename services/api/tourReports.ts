import type { Schemas } from '@/types/api';

import type { ApiClient } from './client';

export async function reportTour(
  client: ApiClient,
  tourId: string,
  input: Schemas['TourReportInput'],
): Promise<void> {
  await client.post(`/tours/${tourId}/reports`, input);
}

export async function fetchReportedTours(client: ApiClient): Promise<Schemas['ReportedTour'][]> {
  return (await client.get<Schemas['ReportedTour'][]>('/admin/reports')).data;
}

export async function dismissTourReports(client: ApiClient, tourId: string): Promise<void> {
  await client.delete(`/admin/tours/${tourId}/reports`);
}

export async function takeDownTour(
  client: ApiClient,
  tourId: string,
  input: Schemas['TourTakedownInput'],
): Promise<void> {
  await client.put(`/admin/tours/${tourId}/takedown`, input);
}

export async function revertTourTakedown(client: ApiClient, tourId: string): Promise<void> {
  await client.delete(`/admin/tours/${tourId}/takedown`);
}
