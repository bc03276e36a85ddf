import Supercluster from 'supercluster';

import type { PlaceListItem } from '@/types/api';
import type { Bounds, Coordinate } from '@/types/geo';
import type { PlaceFilter } from '@/types/placeFilter';

import { groupByAddress, type AddressGroup } from './addressGroups';
import { padBounds, type Viewport } from './mapViewport';
import { matchesFilter } from './placeFilter/matchFilter';

const MIN_CLUSTER_ZOOM = 8;
/** Places that still overlap at this zoom, about 11 m apart, open as a list. */
const MAX_CLUSTER_ZOOM = 18;
/** A move to zoom 17 can end at 16.9999, and must still split the clusters of 16. */
const ZOOM_TOLERANCE = 0.05;
/** A pin is 28 points wide, so places merge only where their pins would touch. */
const CLUSTER_RADIUS = 30;
/** Markers just outside the viewport are mounted, so that a short pan shows no gap. */
const OVERSCAN_RATIO = 0.2;
const LABEL_THRESHOLDS = [500, 250, 100, 50, 25, 10];
/** An index of 27,000 places takes tens of megabytes. */
const MAX_CACHED_INDEX_COUNT = 4;

export interface PlaceCluster extends Coordinate {
  kind: 'cluster';
  clusterId: number;
  placeCount: number;
  /** Null when the places belong to several topics. */
  topicId: string | null;
}

export interface PlacePin extends Coordinate {
  kind: 'pin';
  group: AddressGroup;
}

export type MapItem = PlaceCluster | PlacePin;

type PinProperties = Pick<PlacePin, 'group'>;
type ClusterProperties = Pick<PlaceCluster, 'topicId' | 'placeCount'>;

export type ClusterIndex = Supercluster<PinProperties, ClusterProperties>;

function getCommonTopicId(group: AddressGroup): string | null {
  const { topicId } = group[0];
  return group.every((place) => place.topicId === topicId) ? topicId : null;
}

export function createClusterIndex(places: PlaceListItem[]): ClusterIndex {
  const index = new Supercluster<PinProperties, ClusterProperties>({
    // With an extent of one tile's 256 points, the radius is in points.
    extent: 256,
    radius: CLUSTER_RADIUS,
    // Clustering runs a small search per place, which smaller tree nodes speed up by a third.
    nodeSize: 16,
    minZoom: MIN_CLUSTER_ZOOM,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ group }) => ({ topicId: getCommonTopicId(group), placeCount: group.length }),
    reduce(cluster, { topicId, placeCount }) {
      cluster.placeCount += placeCount;
      if (cluster.topicId !== topicId) cluster.topicId = null;
    },
  });
  return index.load(
    groupByAddress(places).map((group) => ({
      type: 'Feature',
      properties: { group },
      geometry: { type: 'Point', coordinates: [group[0].lon, group[0].lat] },
    })),
  );
}

/** Returns a function that builds the index of a filter, and keeps the most recently used. */
export function createClusterIndexCache(places: PlaceListItem[]) {
  const indexesByFilter = new Map<string, ClusterIndex>();
  return function getClusterIndex(filter: PlaceFilter): ClusterIndex {
    const categoryIds = filter.hiddenCategories.map(({ topicId, key }) => `${topicId}/${key}`);
    const filterKey = [...filter.hiddenTopicIds, ...categoryIds, ...filter.requiredFeatures]
      .sort()
      .join();
    const index =
      indexesByFilter.get(filterKey) ??
      createClusterIndex(places.filter((place) => matchesFilter(place, filter)));
    indexesByFilter.delete(filterKey);
    indexesByFilter.set(filterKey, index);
    for (const key of [...indexesByFilter.keys()].slice(0, -MAX_CACHED_INDEX_COUNT)) {
      indexesByFilter.delete(key);
    }
    return index;
  };
}

function queryMapItems(index: ClusterIndex, bounds: Bounds, zoom: number): MapItem[] {
  return index.getClusters(bounds, zoom).map(({ properties, geometry }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    if (!('cluster' in properties)) return { kind: 'pin', group: properties.group, lat, lon };
    const { cluster_id: clusterId, placeCount, topicId } = properties;
    return { kind: 'cluster', clusterId, placeCount, topicId, lat, lon };
  });
}

/** Above `maxCount` it drops the overscan, then clusters more coarsely. No visible place is lost. */
export function selectMapItems(
  index: ClusterIndex,
  { camera, bounds }: Viewport,
  maxCount: number,
): MapItem[] {
  let zoom = Math.min(Math.floor(camera.zoom + ZOOM_TOLERANCE), MAX_CLUSTER_ZOOM);
  let items = queryMapItems(index, padBounds(bounds, OVERSCAN_RATIO), zoom);
  while (items.length > maxCount && zoom >= MIN_CLUSTER_ZOOM) {
    items = queryMapItems(index, bounds, zoom);
    zoom -= 1;
  }
  return items;
}

/** The zoom at which a cluster splits, or its places if it never does. */
export function expandCluster(
  index: ClusterIndex,
  clusterId: number,
): { zoom: number } | { places: PlaceListItem[] } {
  const zoom = index.getClusterExpansionZoom(clusterId);
  if (zoom <= MAX_CLUSTER_ZOOM) return { zoom };
  return {
    places: index.getLeaves(clusterId, Infinity).flatMap(({ properties }) => properties.group),
  };
}

/** One of the labels that the marker images exist for: 2 to 9, 10+, 25+ and so on. */
export function getClusterLabel(placeCount: number): string {
  const threshold = LABEL_THRESHOLDS.find((minCount) => placeCount >= minCount);
  return threshold ? `${threshold}+` : String(placeCount);
}
