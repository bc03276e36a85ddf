import { getDistance } from 'geolib';

import type { Coordinate } from '../http/schemas.js';
import { normalizeHouseNumber } from './houseNumbers.js';
import { resolveNodes, type OsmExtract, type OsmTags } from './osmExtract.js';

// Parts with one name that lie farther apart than this are different streets.
const MAX_STREET_GAP_M = 1000;
const EXCLUDED_HIGHWAY_PATTERN = /^(motorway.*|bus_stop|platform|elevator|proposed|construction)$/;
const DISTRICT_PLACE_PATTERN = /^(borough|suburb|quarter|neighbourhood)$/;

export interface Address extends Coordinate {
  houseNumber: string;
  houseNumberKey: string;
  postcode: string | null;
  city: string | null;
}

export interface Street extends Coordinate {
  kind: 'street' | 'district';
  name: string;
  locality: string | null;
  addresses: Address[];
}

/** A named way, a house, or a group of them. */
interface StreetPart {
  wayPoints: Coordinate[];
  addresses: Address[];
}

export function collectStreets(extract: OsmExtract): Street[] {
  const partsByName = new Map<string, StreetPart[]>();

  function addPart(name: string, part: StreetPart): void {
    const parts = partsByName.get(name) ?? [];
    partsByName.set(name, parts);
    parts.push(part);
  }

  function addAddress(tags: OsmTags, getPoints: () => Coordinate[]): void {
    const streetName = tags['addr:street'] ?? tags['addr:place'];
    const houseNumber = tags['addr:housenumber'];
    if (!streetName || !houseNumber) return;
    const points = getPoints();
    if (points.length === 0) return;
    const address = {
      ...calculateCentroid(points),
      houseNumber,
      houseNumberKey: normalizeHouseNumber(houseNumber),
      postcode: tags['addr:postcode'] ?? null,
      city: tags['addr:city'] ?? null,
    };
    addPart(streetName, { wayPoints: [], addresses: [address] });
  }

  const getWayPoints = (wayId: number) =>
    resolveNodes(extract, [...new Set(extract.ways.get(wayId)?.refs)]);

  for (const { id, tags = {} } of extract.ways.values()) {
    const wayPoints = tags.name && isStreetOrSquare(tags) ? getWayPoints(id) : [];
    if (tags.name && wayPoints.length > 0) addPart(tags.name, { wayPoints, addresses: [] });
    addAddress(tags, () => getWayPoints(id));
  }
  for (const { members, tags = {} } of extract.relations) {
    const wayMembers = members.filter((member) => member.type === 'way');
    addAddress(tags, () => wayMembers.flatMap((member) => getWayPoints(member.ref)));
  }
  for (const node of extract.nodes.values()) {
    if (node.tags) addAddress(node.tags, () => [node]);
  }

  return [...partsByName].flatMap(([name, parts]) =>
    mergeNearbyParts(parts).map((part) => toStreet(name, part)),
  );
}

/** A district is the node at which OpenStreetMap puts its name. */
export function collectDistricts(extract: OsmExtract): Street[] {
  const districts: Street[] = [];
  for (const { lat, lon, tags } of extract.nodes.values()) {
    if (!tags?.name || !DISTRICT_PLACE_PATTERN.test(tags.place ?? '')) continue;
    districts.push({ kind: 'district', name: tags.name, lat, lon, locality: null, addresses: [] });
  }
  return districts;
}

function isStreetOrSquare({ highway, place }: OsmTags): boolean {
  return highway ? !EXCLUDED_HIGHWAY_PATTERN.test(highway) : place === 'square';
}

function mergeNearbyParts(parts: StreetPart[]): StreetPart[] {
  let groups: StreetPart[] = [];
  for (const part of parts) {
    const nearbyGroups = groups.filter((group) => areNearby(group, part));
    const [mergedGroup = part, ...absorbedParts] = [...nearbyGroups, part];
    for (const { wayPoints, addresses } of absorbedParts) {
      mergedGroup.wayPoints.push(...wayPoints);
      mergedGroup.addresses.push(...addresses);
    }
    groups = [...groups.filter((group) => !nearbyGroups.includes(group)), mergedGroup];
  }
  return groups;
}

function areNearby(group: StreetPart, part: StreetPart): boolean {
  const partPoints = [...part.wayPoints, ...part.addresses];
  const isNearPart = (point: Coordinate) =>
    partPoints.some((partPoint) => getDistance(point, partPoint) <= MAX_STREET_GAP_M);
  return group.wayPoints.some(isNearPart) || group.addresses.some(isNearPart);
}

function toStreet(name: string, { wayPoints, addresses }: StreetPart): Street {
  // The centroid of a curved street lies beside it, so the street's nearest point is used.
  const points = wayPoints.length > 0 ? wayPoints : addresses;
  const { lat, lon } = findNearest(points, calculateCentroid(points));
  const middleAddress = addresses.length > 0 ? findNearest(addresses, { lat, lon }) : null;
  const locality = [middleAddress?.postcode, middleAddress?.city].filter(Boolean).join(' ');
  // A building and the shops inside it often carry the same number.
  const uniqueAddresses = new Map(addresses.map((address) => [address.houseNumberKey, address]));
  return {
    kind: 'street',
    name,
    lat,
    lon,
    locality: locality || null,
    addresses: [...uniqueAddresses.values()],
  };
}

function calculateCentroid(points: Coordinate[]): Coordinate {
  const calculateMean = (axis: keyof Coordinate) =>
    Number((points.reduce((sum, point) => sum + point[axis], 0) / points.length).toFixed(7));
  return { lat: calculateMean('lat'), lon: calculateMean('lon') };
}

function findNearest<Point extends Coordinate>(points: Point[], target: Coordinate): Point {
  return points.reduce((nearest, point) =>
    getDistance(point, target) < getDistance(nearest, target) ? point : nearest,
  );
}
