import path from 'node:path';

export function getStreetsDirectory(storageDirectory: string): string {
  return path.join(storageDirectory, 'streets');
}

export function getVersionDirectory(storageDirectory: string, version: string): string {
  return path.join(getStreetsDirectory(storageDirectory), version);
}

export function getGraphDirectory(versionDirectory: string): string {
  return path.join(versionDirectory, 'graph');
}

export function getExtractPath(versionDirectory: string): string {
  return path.join(versionDirectory, 'streets.osm.pbf');
}
