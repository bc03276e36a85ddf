import { useFocusEffect } from 'expo-router';

import { useServices } from '@/context/ServicesContext';

/** Keeps GPS on while the calling screen is focused. It never asks for permission. */
export function useLocationWatch(): void {
  useFocusEffect(useServices().location.addWatcher);
}
