import type { i18n as I18n } from 'i18next';

import type { LocationAdapter } from '@/adapters/types';
import { createLocationStore, type LocationAvailability } from '@/store/locationStore';

import { createLocationTracker } from './createLocationTracker';
import { createLocationWatch } from './createLocationWatch';
import { discardStaleFix } from './staleFix';

export function createLocationService(adapter: LocationAdapter, i18n: I18n) {
  const store = createLocationStore();

  async function readAvailability(): Promise<LocationAvailability> {
    const [{ status }, hasServicesEnabled] = await Promise.all([
      adapter.getPermission(),
      adapter.hasServicesEnabled(),
    ]);
    // iOS reports `denied` for every app while location services are off, so check those first.
    if (!hasServicesEnabled) return 'services-off';
    return status === 'granted' ? 'available' : status;
  }

  async function refreshAvailability(): Promise<LocationAvailability> {
    discardStaleFix(store);
    const availability = await readAvailability();
    store.setState(availability === 'available' ? { availability } : { availability, fix: null });
    return availability;
  }

  /** Shows the system prompt if the system still allows it. */
  async function requestPermission(): Promise<LocationAvailability> {
    const { status, canAskAgain } = await adapter.getPermission();
    if (status !== 'granted' && canAskAgain) await adapter.requestPermission();
    return refreshAvailability();
  }

  return {
    store,
    refreshAvailability,
    requestPermission,
    openSettings: () => adapter.openSettings(),
    ...createLocationWatch(adapter, store),
    ...createLocationTracker(adapter, store, i18n),
  };
}
