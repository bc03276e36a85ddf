import type { ServiceContext } from '../context.js';
import { queryExists } from '../database/queries.js';
import { defineOrphanMarkers } from '../storage/orphanMarkers.js';
import { getMediaDirectory } from './storage.js';

const markers = defineOrphanMarkers({
  markerDirectoryName: 'media-markers',
  getBaseDirectory: getMediaDirectory,
});

export const {
  createMarkers: createOrphanMarkers,
  deleteMarkers: deleteOrphanMarkers,
  deleteEntry: deleteMediaFile,
} = markers;

/** Removes the marked files that have no row, once their grace period has ended. */
export function deleteOrphanedMediaFiles({ config, pool }: ServiceContext): Promise<void> {
  return markers.deleteOrphans(config.storageDirectory, (fileName) =>
    queryExists(pool, 'SELECT FROM media WHERE file_name = $1 OR thumbnail_file_name = $1', [
      fileName,
    ]),
  );
}
