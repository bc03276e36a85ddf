import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../types';

export const sharingAdapter: SharingAdapter = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache, because the receiving app may read it after shareAsync resolves.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async removeSharedFile(name) {
    const file = new File(Paths.cache, name);
    if (file.exists) file.delete();
  },
};
