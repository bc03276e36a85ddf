import type { Feature, LineString, Polygon, Position } from 'geojson';

import {
  resolveNodes,
  type OsmExtract,
  type OsmRelation,
  type OsmTags,
} from '../src/streets/osmExtract.js';

type AreaKind = 'water' | 'park' | 'building' | 'square';
type LineKind = 'water' | 'major-road' | 'road' | 'path' | 'steps';

export type BaseMapFeature = Feature<
  LineString | Polygon,
  { kind: AreaKind | LineKind; name: string | null }
>;

// About one metre.
const COORDINATE_FACTOR = 1e5;
const PARK_PATTERN = /^(park|garden|wood|forest|grass|meadow|cemetery|village_green|allotments)$/;

function getAreaKind(tags: OsmTags): AreaKind | null {
  if (tags.natural === 'water' || tags.waterway === 'riverbank') return 'water';
  if (tags.building && tags.location !== 'underground') return 'building';
  if (PARK_PATTERN.test(tags.leisure ?? tags.landuse ?? tags.natural ?? '')) return 'park';
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  return tags.place === 'square' || (tags.highway && isArea) ? 'square' : null;
}

function getLineKind({ highway = '', waterway, tunnel }: OsmTags): LineKind | null {
  if (tunnel === 'yes') return null;
  if (waterway === 'river') return 'water';
  if (/^(motorway|trunk|primary|secondary)/.test(highway)) return 'major-road';
  if (/^(tertiary|residential|unclassified|living_street|pedestrian)/.test(highway)) return 'road';
  if (/^(footway|path|cycleway|track|service)$/.test(highway)) return 'path';
  return highway === 'steps' ? 'steps' : null;
}

const isRing = (nodeIds: number[]) => nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);

/** Joins the members with `role` end to end. A ring that the extract cuts off is dropped. */
function assembleRings(extract: OsmExtract, relation: OsmRelation, role: string): number[][] {
  const segments = relation.members
    .filter((member) => member.type === 'way' && member.role === role)
    .map((member) => extract.ways.get(member.ref)?.refs ?? []);
  const rings: number[][] = [];
  for (let ring = segments.pop(); ring; ring = segments.pop()) {
    while (!isRing(ring)) {
      const endId: number | undefined = ring.at(-1);
      const index = segments.findIndex((refs) => refs[0] === endId || refs.at(-1) === endId);
      const [next] = index < 0 ? [] : segments.splice(index, 1);
      if (!next) break;
      ring = [...ring, ...(next[0] === endId ? next : next.toReversed()).slice(1)];
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

export function createBaseMapFeatures(extract: OsmExtract): BaseMapFeature[] {
  const features: BaseMapFeature[] = [];
  const round = (degrees: number) => Math.round(degrees * COORDINATE_FACTOR) / COORDINATE_FACTOR;
  const toPositions = (nodeIds: number[]): Position[] =>
    resolveNodes(extract, nodeIds).map(({ lat, lon }) => [round(lon), round(lat)]);

  function addFeature(kind: AreaKind | LineKind, tags: OsmTags, geometry: LineString | Polygon) {
    features.push({ type: 'Feature', properties: { kind, name: tags.name ?? null }, geometry });
  }

  for (const { refs, tags = {} } of extract.ways.values()) {
    const areaKind = isRing(refs) ? getAreaKind(tags) : null;
    const lineKind = getLineKind(tags);
    if (areaKind) addFeature(areaKind, tags, { type: 'Polygon', coordinates: [toPositions(refs)] });
    else if (lineKind)
      addFeature(lineKind, tags, { type: 'LineString', coordinates: toPositions(refs) });
  }

  for (const relation of extract.relations) {
    const { tags = {} } = relation;
    const kind = tags.type === 'multipolygon' ? getAreaKind(tags) : null;
    if (!kind) continue;
    const outerRings = assembleRings(extract, relation, 'outer');
    // With several outer rings it is unknown which of them a hole belongs to.
    const holes = outerRings.length === 1 ? assembleRings(extract, relation, 'inner') : [];
    for (const outerRing of outerRings) {
      addFeature(kind, tags, {
        type: 'Polygon',
        coordinates: [outerRing, ...holes].map(toPositions),
      });
    }
  }
  return features;
}
