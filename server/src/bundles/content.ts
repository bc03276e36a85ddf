import { createHash } from 'node:crypto';

import { queryRow, type Queryable } from '../database/queries.js';
import type { Media } from '../media/schemas.js';
import { listPublishedTopics } from '../topics/queries.js';
import type { Tour } from '../tours/schemas.js';
import { BUNDLE_FORMAT_VERSION, type TourBundleManifest } from './schemas.js';

// tour.json is deflated to about this share of its size.
const MANIFEST_COMPRESSION_RATIO = 0.55;

export type TourContent = Omit<Tour, 'contentRevision' | 'bundleBytes'>;

function listBundledMedia(tour: Pick<Tour, 'stops'>): Media[] {
  return tour.stops
    .flatMap(({ place, audio }) => [...place.media, ...(audio ? [audio] : [])])
    .filter((media) => media.kind !== 'video');
}

function mapUrlsToFileNames(mediaList: Media[]): Record<string, string> {
  const urls = mediaList.flatMap(({ url, thumbnailUrl }) =>
    thumbnailUrl ? [url, thumbnailUrl] : [url],
  );
  return Object.fromEntries(urls.map((url) => [url, url.slice(url.lastIndexOf('/') + 1)]));
}

/** Lists the topics and files that a tour or walk needs offline. */
export async function collectOfflineContent(
  database: Queryable,
  tour: Pick<Tour, 'language' | 'topicId' | 'stops'>,
) {
  const topicIds = new Set([tour.topicId, ...tour.stops.map((stop) => stop.place.topicId)]);
  const topics = (await listPublishedTopics(database, tour.language)).filter((topic) =>
    topicIds.has(topic.id),
  );
  const mediaList = [...listBundledMedia(tour), ...topics.flatMap((topic) => topic.cover ?? [])];
  const { mediaBytes } = await queryRow<{ mediaBytes: number }>(
    database,
    'SELECT coalesce(sum(byte_count), 0) AS "mediaBytes" FROM media WHERE id = ANY($1)',
    [mediaList.map((media) => media.id)],
  );
  return { topics, files: mapUrlsToFileNames(mediaList), mediaBytes };
}

/** Completes `tour` with its content revision and bundle size, and lists what the bundle holds. */
export async function createBundleManifest(
  database: Queryable,
  tour: TourContent,
): Promise<TourBundleManifest> {
  const { topics, files, mediaBytes } = await collectOfflineContent(database, tour);
  // A topic's counts are left out, or each new place would offer an update of every download.
  const stableTopics = topics.map(({ placeCount, tourCount, ...topic }) => topic);
  const content = JSON.stringify([BUNDLE_FORMAT_VERSION, tour, stableTopics]);
  const contentRevision = createHash('sha256').update(content).digest('hex').slice(0, 24);
  const bundleBytes = mediaBytes + Math.round(content.length * MANIFEST_COMPRESSION_RATIO);

  return {
    formatVersion: BUNDLE_FORMAT_VERSION,
    tour: { ...tour, contentRevision, bundleBytes },
    topics,
    files,
  };
}
