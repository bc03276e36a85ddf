import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueAdapter } from '../types';

export const keyValueAdapter: KeyValueAdapter = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
