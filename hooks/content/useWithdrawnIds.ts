import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';

/** The tours and places that cached lists may still hold, although the server no longer does. */
export function useWithdrawnIds(): string[] {
  return useStore(useServices().withdrawals.store, ({ withdrawnIds }) => withdrawnIds);
}
