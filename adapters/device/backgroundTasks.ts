import * as BackgroundTask from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTaskAdapter } from '../types';
import { convertLocation, LOCATION_TASK_NAME } from './location';

const SYNC_TASK_NAME = 'draft-sync';
const SYNC_INTERVAL_MIN = 15;

export const backgroundTaskAdapter: BackgroundTaskAdapter = {
  defineLocationTask(handler) {
    TaskManager.defineTask<{ locations: LocationObject[] }>(
      LOCATION_TASK_NAME,
      async ({ data, error }) => {
        // An error, such as a temporary loss of signal, does not end the updates.
        if (!error) await handler(data.locations.map(convertLocation));
      },
    );
  },

  defineSyncTask(handler) {
    TaskManager.defineTask(SYNC_TASK_NAME, () =>
      handler().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  setSyncScheduled: (isScheduled) =>
    isScheduled
      ? BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MIN })
      : BackgroundTask.unregisterTaskAsync(SYNC_TASK_NAME),
};
