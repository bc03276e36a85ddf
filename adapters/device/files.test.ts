import { File, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';

import { fileAdapter } from './files';

// jest-expo replaces expo-file-system's native module with an in-memory file system.
jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn() }));

it('returns null for a missing file', async () => {
  expect(await fileAdapter.readText('missing.json')).toBeNull();
});

it('creates parent directories for a write', async () => {
  await fileAdapter.writeText('nested/directory/a.json', 'text');

  expect(await fileAdapter.readText('nested/directory/a.json')).toBe('text');
});

it('replaces a file and leaves no temporary file', async () => {
  await fileAdapter.writeText('replace/a.json', 'first');
  await fileAdapter.writeText('replace/a.json', 'second');

  expect(await fileAdapter.readText('replace/a.json')).toBe('second');
  expect(await fileAdapter.listDirectory('replace')).toEqual(['a.json']);
});

it('reads a write that was interrupted before its last move', async () => {
  new File(Paths.document, 'interrupted.json.pending').write('text');

  expect(await fileAdapter.readText('interrupted.json')).toBe('text');
});

it.each(['remove/directory', 'remove/directory/a.json'])('removes %s', async (path) => {
  await fileAdapter.writeText('remove/directory/a.json', 'text');
  await fileAdapter.remove(path);

  expect(await fileAdapter.listDirectory('remove/directory')).toEqual([]);
});

it('ignores the removal of a missing path', async () => {
  await expect(fileAdapter.remove('missing')).resolves.toBeUndefined();
});

it('copies a picked file into the document directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('picture');
  await fileAdapter.copyFromUri(source.uri, 'drafts/picked.jpg');

  expect(await fileAdapter.readText('drafts/picked.jpg')).toBe('picture');
});

it('passes the abort signal to a download and reports its progress', async () => {
  const { signal } = new AbortController();
  const onProgress = jest.fn();
  const downloadFile = jest
    .spyOn(File, 'downloadFileAsync')
    .mockResolvedValue(new File(Paths.cache, 'a.zip'));
  await fileAdapter.download({ url: 'https://example.org/a', path: 'a.zip', signal, onProgress });
  const options = downloadFile.mock.lastCall?.[2];
  options?.onProgress?.({ bytesWritten: 500, totalBytes: 1000 });

  expect(options?.signal).toBe(signal);
  expect(onProgress).toHaveBeenCalledWith(500);
});

it('unzips with percent-decoded paths', async () => {
  await fileAdapter.unzip('my tours/a.zip', 'my tours/a');

  expect(unzip).toHaveBeenCalledWith(
    expect.stringMatching(/my tours\/a\.zip$/),
    expect.stringMatching(/my tours\/a\/?$/),
  );
});
