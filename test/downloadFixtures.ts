import type { BundleManifest } from '@/store/downloadStore';
import type { Tour } from '@/types/api';

import { API_BASE_URL, createTestServices } from './createTestServices';
import type { FakeAdapters } from './fakeAdapters';
import { REVOLUTION_TOPIC, TOUR } from './fixtures';

/** Makes the fake file adapter answer the tour's bundle URL. Returns the archive's entries. */
export function serveBundle(
  adapters: FakeAdapters,
  tour: Tour = TOUR,
  manifestOverrides: Record<string, unknown> = {},
): Record<string, string> {
  const files = Object.fromEntries(
    tour.stops.flatMap(({ audio }) => (audio ? [[audio.url, `${audio.id}.m4a`]] : [])),
  );
  const manifest: BundleManifest = { formatVersion: 1, tour, topics: [REVOLUTION_TOPIC], files };
  const archive = {
    ...Object.fromEntries(Object.values(files).map((name) => [name, tour.contentRevision])),
    'tour.json': JSON.stringify({ ...manifest, ...manifestOverrides }),
  };
  adapters.files.archivesByUrl.set(`${API_BASE_URL}/tours/${tour.id}/bundle`, archive);
  return archive;
}

/** Services on a phone that has downloaded TOUR. */
export async function createServicesWithDownload() {
  const environment = await createTestServices();
  serveBundle(environment.adapters);
  await environment.services.downloads.download(TOUR);
  return environment;
}
