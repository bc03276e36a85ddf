import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: OsmTags;
}

type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface OsmExtract {
  nodes: Map<number, OsmNode>;
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}

export async function readOsmExtract(extractPath: string): Promise<OsmExtract> {
  const extract: OsmExtract = { nodes: new Map(), ways: new Map(), relations: [] };
  await pipeline(
    [await readFile(extractPath)],
    new OSMTransform({ withInfo: false }),
    async (batches: AsyncIterable<OsmElement[]>) => {
      for await (const batch of batches) {
        for (const element of batch) {
          if (element.type === 'node') extract.nodes.set(element.id, element);
          if (element.type === 'way') extract.ways.set(element.id, element);
          if (element.type === 'relation') extract.relations.push(element);
        }
      }
    },
  );
  return extract;
}

/** Skips IDs without a node: an extract's ways may continue beyond its edge. */
export function resolveNodes(extract: OsmExtract, nodeIds: number[]): OsmNode[] {
  return nodeIds.flatMap((nodeId) => extract.nodes.get(nodeId) ?? []);
}
