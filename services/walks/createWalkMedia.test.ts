import { API_BASE_URL, flushPromises } from '@/test/createTestServices';
import { createFakeAdapters } from '@/test/fakeAdapters';

import { createWalkMedia } from './createWalkMedia';

const AUDIO_URL = '/media/audio-1.mp3';
const SELECTION = { requiredUrls: [AUDIO_URL], retainedUrls: [AUDIO_URL] };

afterEach(() => jest.useRealTimers());

it('keeps downloading a recording that takes ten minutes', async () => {
  jest.useFakeTimers();
  const adapters = createFakeAdapters();
  adapters.files.archivesByUrl.set(API_BASE_URL + AUDIO_URL, {});
  adapters.files.state.downloadDurationMs = 10 * 60_000;
  const walkMedia = createWalkMedia(adapters, API_BASE_URL);

  walkMedia.syncFiles(() => SELECTION);
  await jest.advanceTimersByTimeAsync(11 * 60_000);

  expect(walkMedia.findLocalUri(AUDIO_URL)).toBeDefined();
});

it('does not offer the partial file of a failed download', async () => {
  const walkMedia = createWalkMedia(createFakeAdapters(), API_BASE_URL);

  walkMedia.syncFiles(() => SELECTION);
  await flushPromises();

  expect(walkMedia.findLocalUri(AUDIO_URL)).toBeUndefined();
});
