import { API_BASE_URL, createTestServices, flushPromises } from '@/test/createTestServices';
import { createServicesWithDownload, serveBundle } from '@/test/downloadFixtures';
import type { FakeAdapters } from '@/test/fakeAdapters';
import { TOUR } from '@/test/fixtures';
import { createErrorBody } from '@/test/mockPublicContent';

import type { Services } from '../createServices';

const AUDIO_URL = '/media/audio-1';
const UPDATED_TOUR = { ...TOUR, contentRevision: 'revision-2' };

const listDownloads = (services: Services) => services.downloads.store.getState().downloads;

/** The content of the local file that the player would open. Each holds its tour's revision. */
function readAudioFile(services: Services, { files }: FakeAdapters) {
  return files.contents.get(
    services.resolveUrl(AUDIO_URL).replace(`${files.state.documentUri}/`, ''),
  );
}

/** The next download writes half of the archive, and then waits for an abort or for `fail`. */
function stallNextDownload({ files }: FakeAdapters) {
  const control = { fail: (_error: Error) => {} };
  files.download.mockImplementationOnce(({ path, signal, onProgress }) => {
    files.contents.set(path, '{"tour.js');
    onProgress?.(TOUR.bundleBytes / 2);
    return new Promise((_resolve, reject) => {
      control.fail = reject;
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  });
  return control;
}

describe('a running download', () => {
  it('reports its progress', async () => {
    const { adapters, services } = await createTestServices();
    stallNextDownload(adapters);
    void services.downloads.download(TOUR);
    await flushPromises();

    expect(services.downloads.transferStore.getState().progressByTourId[TOUR.id]).toBe(0.5);
  });

  it('is not started twice', async () => {
    const { adapters, services } = await createTestServices();
    serveBundle(adapters);
    await Promise.all([services.downloads.download(TOUR), services.downloads.download(TOUR)]);

    expect(adapters.files.download).toHaveBeenCalledTimes(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const { adapters, services } = await createTestServices();
    stallNextDownload(adapters);
    const result = services.downloads.download(TOUR);
    await flushPromises();
    services.downloads.cancel(TOUR.id);

    expect(await result).toBe(false);
    expect(await adapters.files.listDirectory('downloads')).toEqual([]);
  });

  it('leaves no record when the connection drops at 50%', async () => {
    const { adapters, services } = await createTestServices();
    const control = stallNextDownload(adapters);
    const result = services.downloads.download(TOUR);
    await flushPromises();
    control.fail(new Error('Connection lost'));

    await expect(result).rejects.toThrow('Connection lost');
    expect(listDownloads(services)).toEqual([]);
  });

  it('keeps an earlier copy playable when an update drops at 50%', async () => {
    const { adapters, services } = await createServicesWithDownload();
    const control = stallNextDownload(adapters);
    const result = services.downloads.download(UPDATED_TOUR);
    await flushPromises();
    control.fail(new Error('Connection lost'));

    await expect(result).rejects.toThrow('Connection lost');
    expect(readAudioFile(services, adapters)).toBe(TOUR.contentRevision);
  });

  it('is cleaned up at the next start when the app was terminated', async () => {
    const { adapters, services } = await createTestServices();
    stallNextDownload(adapters);
    void services.downloads.download(TOUR);
    await flushPromises();
    await createTestServices({ adapters });

    expect(await adapters.files.listDirectory('downloads')).toEqual([]);
  });
});

it('downloads again after the stored records were damaged', async () => {
  const { adapters } = await createTestServices();
  const getItem = jest.spyOn(adapters.keyValue, 'getItem').mockResolvedValue('{"state":');
  const { services } = await createTestServices({ adapters });
  serveBundle(adapters);
  const isDownloaded = await services.downloads.download(TOUR);
  getItem.mockRestore();

  expect(isDownloaded).toBe(true);
});

describe('a refused download', () => {
  it('does not start on a full disk', async () => {
    const { adapters, services } = await createTestServices();
    adapters.files.getFreeBytes.mockResolvedValue(TOUR.bundleBytes);

    await expect(services.downloads.download(TOUR)).rejects.toMatchObject({
      reason: 'storage-full',
    });
    expect(adapters.files.download).not.toHaveBeenCalled();
  });

  it('names a disk that fills up during the transfer', async () => {
    const { adapters, services } = await createTestServices();
    adapters.files.getFreeBytes.mockResolvedValueOnce(1e9).mockResolvedValue(0);
    adapters.files.download.mockRejectedValue(new Error('ENOSPC'));

    await expect(services.downloads.download(TOUR)).rejects.toMatchObject({
      reason: 'storage-full',
    });
  });

  it('refuses a newer bundle format', async () => {
    const { adapters, services } = await createTestServices();
    serveBundle(adapters, TOUR, { formatVersion: 2 });

    await expect(services.downloads.download(TOUR)).rejects.toMatchObject({
      reason: 'unsupported-format',
    });
  });

  it('refuses a bundle that lacks a listed file', async () => {
    const { adapters, services } = await createTestServices();
    delete serveBundle(adapters)['audio-2.m4a'];

    await expect(services.downloads.download(TOUR)).rejects.toMatchObject({ reason: 'incomplete' });
  });
});

describe('a complete download', () => {
  it('is preferred to the server while online', async () => {
    const { adapters, services } = await createServicesWithDownload();
    expect(readAudioFile(services, adapters)).toBe(TOUR.contentRevision);
  });

  it('still plays after the document directory has moved', async () => {
    const { adapters } = await createServicesWithDownload();
    adapters.files.state.documentUri = 'file:///new-container';
    const { services } = await createTestServices({ adapters });

    expect(services.resolveUrl(AUDIO_URL)).toMatch(/^file:\/\/\/new-container\//);
    expect(readAudioFile(services, adapters)).toBe(TOUR.contentRevision);
  });

  it('is replaced by an update', async () => {
    const { adapters, services } = await createServicesWithDownload();
    serveBundle(adapters, UPDATED_TOUR);
    await services.downloads.download(UPDATED_TOUR);

    expect(readAudioFile(services, adapters)).toBe(UPDATED_TOUR.contentRevision);
    expect(await adapters.files.listDirectory('downloads')).toHaveLength(1);
  });

  it('gives way to the server once it is removed', async () => {
    const { adapters, services } = await createServicesWithDownload();
    await services.downloads.remove(TOUR.id);

    expect(services.resolveUrl(AUDIO_URL)).toBe(`${API_BASE_URL}${AUDIO_URL}`);
    expect(await adapters.files.listDirectory('downloads')).toEqual([]);
  });

  it('survives a start at which the records could not be read', async () => {
    const { adapters } = await createServicesWithDownload();
    const getItem = jest.spyOn(adapters.keyValue, 'getItem').mockRejectedValue(new Error('EIO'));
    await createTestServices({ adapters });
    getItem.mockRestore();

    const { services } = await createTestServices({ adapters });

    expect(readAudioFile(services, adapters)).toBe(TOUR.contentRevision);
  });

  it('survives another download after a start at which the records could not be read', async () => {
    const { adapters } = await createServicesWithDownload();
    const getItem = jest.spyOn(adapters.keyValue, 'getItem').mockRejectedValue(new Error('EIO'));
    const { services } = await createTestServices({ adapters });
    getItem.mockRestore();
    const otherTour = { ...TOUR, id: 'other-tour' };
    serveBundle(adapters, otherTour);
    await services.downloads.download(otherTour);

    const downloads = listDownloads((await createTestServices({ adapters })).services);

    expect(downloads.map(({ tourId }) => tourId)).toEqual([otherTour.id, TOUR.id]);
  });

  it('counts as not downloaded when its files are gone', async () => {
    const { adapters } = await createServicesWithDownload();
    await adapters.files.remove('downloads');

    expect(listDownloads((await createTestServices({ adapters })).services)).toEqual([]);
  });

  it.each([
    ['the server fails', 500, createErrorBody('internal_error')],
    ['a Wi-Fi login page answers 404', 404, undefined],
    ['a gateway answers 404 with a code of its own', 404, { code: 'NoSuchKey' }],
    ['the API does not know the path', 404, createErrorBody('not_found')],
  ])('stays when %s', async (_situation, status, body) => {
    const { api, services } = await createServicesWithDownload();
    api.onGet(`/tours/${TOUR.id}`).reply(status, body);

    await expect(services.tourLibrary.revalidateTour(TOUR.id)).rejects.toThrow();
    expect(listDownloads(services)).toHaveLength(1);
  });
});
