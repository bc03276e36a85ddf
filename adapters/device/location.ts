import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationFix } from '@/types/geo';

import type { LocationAdapter, LocationPermission } from '../types';

export const LOCATION_TASK_NAME = 'location-updates';

const UNKNOWN_ACCURACY_M = 9999;

// distanceInterval 0 keeps fixes arriving at rest, and their timestamps drive the idle timeout.
const UPDATE_OPTIONS = { timeInterval: 1000, distanceInterval: 0 };

// In the background, Android delivers each batch of fixes as a job, and jobs have a quota.
const ANDROID_BATCH_INTERVAL_MS = 5000;

export function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS marks an invalid coordinate with a negative accuracy.
  const { accuracy } = coords;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: accuracy === null || accuracy < 0 ? UNKNOWN_ACCURACY_M : accuracy,
    timestampMs: timestamp,
  };
}

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return { status: response.status, canAskAgain: response.canAskAgain };
}

export const locationAdapter: LocationAdapter = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async openSettings() {
    // Android keeps the location switch apart from the app's settings page.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...UPDATE_OPTIONS, accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false },
      (location) => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },

  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      accuracy: Location.Accuracy.Highest,
      activityType: Location.ActivityType.Fitness,
      deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    }),

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
