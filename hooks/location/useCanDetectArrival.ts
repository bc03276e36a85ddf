import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { canDetectArrival } from '@/store/locationStore';

export function useCanDetectArrival(): boolean {
  return useStore(useServices().location.store, canDetectArrival);
}
