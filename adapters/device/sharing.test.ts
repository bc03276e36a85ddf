import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingAdapter } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('opens the share sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharingAdapter.shareText('K7M2QX');

  expect(share).toHaveBeenCalledWith({ message: 'K7M2QX' });
});

it('shares the bytes as a named file', async () => {
  const bytes = new Uint8Array([97, 44, 98]);
  await sharingAdapter.shareFile({ name: 'places.csv', mimeType: 'text/csv', bytes });

  const expectedFile = new File(Paths.cache, 'places.csv');
  expect(shareAsync).toHaveBeenCalledWith(expectedFile.uri, { mimeType: 'text/csv' });
  expect(await expectedFile.text()).toBe('a,b');
});

it('removes the copy of a shared file', async () => {
  await sharingAdapter.shareFile({
    name: 'a.csv',
    mimeType: 'text/csv',
    bytes: new Uint8Array([97]),
  });

  await sharingAdapter.removeSharedFile('a.csv');

  expect(new File(Paths.cache, 'a.csv').exists).toBe(false);
});
