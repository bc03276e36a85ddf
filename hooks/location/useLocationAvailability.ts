import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { LocationAvailability } from '@/store/locationStore';

export function useLocationAvailability(): LocationAvailability {
  return useStore(useServices().location.store, (state) => state.availability);
}
