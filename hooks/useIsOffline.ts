import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

export function useIsOffline(): boolean {
  return useStore(useServices().connectivityStore, (state) => state.isOffline);
}
