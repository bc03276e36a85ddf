import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import type { Preferences } from '@/store/preferencesStore';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useServices().preferencesStore, (preferences) => preferences[key]);
}

export function useSetPreferences(): (changes: Partial<Preferences>) => void {
  return useServices().preferencesStore.setState;
}
