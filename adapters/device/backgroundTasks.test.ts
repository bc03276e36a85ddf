import * as BackgroundTask from 'expo-background-task';

import { backgroundTaskAdapter } from './backgroundTasks';

const mockTasks = new Map<string, (body?: object) => Promise<unknown>>();

jest.mock('expo-location', () => ({}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockTasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it('passes the locations of a task event to the handler', async () => {
  const handler = jest.fn();
  backgroundTaskAdapter.defineLocationTask(handler);
  const location = { coords: { latitude: 50, longitude: 8, accuracy: 5 }, timestamp: 7 };
  await mockTasks.get('location-updates')?.({ data: { locations: [location] }, error: null });

  expect(handler).toHaveBeenCalledWith([{ lat: 50, lon: 8, accuracyM: 5, timestampMs: 7 }]);
});

it('skips a location event that carries an error', async () => {
  const handler = jest.fn();
  backgroundTaskAdapter.defineLocationTask(handler);
  await mockTasks.get('location-updates')?.({ data: null, error: { code: 0 } });

  expect(handler).not.toHaveBeenCalled();
});

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Server unreachable'))],
] as const)('reports the sync result %s to the system', async (expectedResult, handler) => {
  backgroundTaskAdapter.defineSyncTask(handler);

  expect(await mockTasks.get('draft-sync')?.()).toBe(
    BackgroundTask.BackgroundTaskResult[expectedResult],
  );
});

it('registers and unregisters the sync task', async () => {
  await backgroundTaskAdapter.setSyncScheduled(true);
  await backgroundTaskAdapter.setSyncScheduled(false);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('draft-sync', {
    minimumInterval: 15,
  });
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('draft-sync');
});
