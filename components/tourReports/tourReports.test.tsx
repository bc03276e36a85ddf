import { screen } from 'expo-router/testing-library';

import { pressButton } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser } from '@/test/signedIn';
import type { Schemas } from '@/types/api';

const REPORTED_TOUR: Schemas['ReportedTour'] = {
  id: 'reported-tour',
  title: 'Year 9',
  isListed: true,
  takedownReason: null,
  ownerName: null,
  isOwnerBarred: false,
  reportCount: 1,
  reports: [{ id: 'report', category: 'other', comment: null, createdAt: '2026-03-02T10:00:00Z' }],
};

const renderReports = () =>
  renderSignedIn('/admin/reports', createUser('editor'), {
    mockApi: (api) => api.onGet('/admin/reports').reply(200, [REPORTED_TOUR]),
  });

test('a takedown is blocked until it has a reason', async () => {
  const { api } = await renderReports();

  await pressButton('Take down');
  await pressButton('Take the tour down');

  expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();
  expect(api.history.put).toHaveLength(0);
});

test('dismissing the last report leaves the empty state', async () => {
  const { api } = await renderReports();
  await screen.findByText(REPORTED_TOUR.title);
  api.onDelete(`/admin/tours/${REPORTED_TOUR.id}/reports`).reply(204);
  api.onGet('/admin/reports').reply(200, []);

  await pressButton('Dismiss');

  expect(await screen.findByText('No reports')).toBeOnTheScreen();
});
