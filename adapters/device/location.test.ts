import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { LOCATION_TASK_NAME, locationAdapter } from './location';

const mockGetPermission = jest.fn();
const mockWatchPosition = jest.fn();

jest.mock('expo-location', () => ({
  Accuracy: { High: 4, Highest: 5 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: () => mockGetPermission(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: (_options: object, listener: unknown) => mockWatchPosition(listener),
}));

async function watchOneFix(accuracy: number | null) {
  const listener = jest.fn();
  mockWatchPosition.mockImplementation(async (nativeListener) => {
    nativeListener({ coords: { latitude: 50.11, longitude: 8.68, accuracy }, timestamp: 1000 });
    return { remove: jest.fn() };
  });
  await locationAdapter.watchPosition(listener);
  return listener.mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it('converts a native location to a fix', async () => {
  expect(await watchOneFix(8)).toEqual({ lat: 50.11, lon: 8.68, accuracyM: 8, timestampMs: 1000 });
});

it.each([null, -1])('treats accuracy %s as unusable', async (accuracy) => {
  expect((await watchOneFix(accuracy)).accuracyM).toBeGreaterThan(1000);
});

it('reports a permanent denial', async () => {
  mockGetPermission.mockResolvedValue({ status: 'denied', canAskAgain: false, granted: false });

  expect(await locationAdapter.getPermission()).toEqual({ status: 'denied', canAskAgain: false });
});

it('starts a foreground service that delivers fixes at rest', async () => {
  await locationAdapter.startBackgroundUpdates({ title: 'Tour', body: 'Running' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Tour' }),
    }),
  );
});

it.each([
  ['android', 5000],
  ['ios', 0],
] as const)('batches background fixes on %s for %i ms', async (os, expectedIntervalMs) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await locationAdapter.startBackgroundUpdates({ title: 'Tour', body: 'Running' });
  platform.restore();

  const options = jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1];
  expect(options?.deferredUpdatesInterval).toBe(expectedIntervalMs);
});

it.each([
  [true, 1],
  [false, 0],
])('with updates running = %s, stops them %i times', async (isRunning, expectedCallCount) => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRunning);
  await locationAdapter.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

async function openAndroidSettings(hasServicesEnabled: boolean) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(hasServicesEnabled);
  await locationAdapter.openSettings();
  platform.restore();
}

it("opens the app's settings while location services are on", async () => {
  await openAndroidSettings(true);

  expect(Linking.openSettings).toHaveBeenCalled();
});

it("opens Android's location switch while location services are off", async () => {
  await openAndroidSettings(false);

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
