import { simulateWalks } from '@/dev/walkSimulation/simulateWalks';

import { expect, test } from './support/fixtures';
import { API_URL } from './support/settings';

test('with 10 m of GPS noise, each stop plays once in any direction and each walk arrives without a reroute', async () => {
  const report = await simulateWalks({ apiUrl: API_URL, routeCount: 25, noiseM: 10, seed: 1 });

  expect(report.tourCount).toBeGreaterThanOrEqual(8);
  expect(report).toMatchObject({ failedTourTitles: [], arrivalCount: 25, reroutedWalkCount: 0 });
});
