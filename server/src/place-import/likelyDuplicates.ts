import { distance as calculateEditDistance } from 'fastest-levenshtein';
import { getDistance } from 'geolib';

import type { Coordinate } from '../http/schemas.js';
import type { PlaceIdentity } from './placeIndex.js';
import type { RowValues } from './rows/types.js';
import { normalizeLabel } from './text.js';

export interface DuplicateCandidate {
  place: PlaceIdentity;
  distanceM: number;
  /** From 0 for the same title to 1 for an unrelated one. */
  titleDifference: number;
}

type TitleValues = Pick<RowValues, 'topic_id' | 'title_de' | 'title_en'>;

// About 10 m.
const POSITION_KEY_DECIMALS = 4;
// A title that several places share, such as "Wohnhaus", counts only this near.
const MAX_SHARED_TITLE_DISTANCE_M = 30;
// Relatives share a position and a surname, so only a small correction counts there.
const MAX_TITLE_DIFFERENCE = 0.2;
const MAX_COMPARISON_COUNT = 200;

const listLabels = ({ title_de, title_en }: TitleValues) =>
  [title_de, title_en].flatMap((title) => (title ? normalizeLabel(title) : []));

const listTitleKeys = (values: TitleValues) =>
  listLabels(values).map((label) => `${values.topic_id} ${label}`);

const createPositionKey = ({ topic_id }: TitleValues, { lat, lon }: Coordinate) =>
  `${topic_id} ${lat.toFixed(POSITION_KEY_DECIMALS)},${lon.toFixed(POSITION_KEY_DECIMALS)}`;

function compareLabels(first: string, second: string): number {
  const difference =
    calculateEditDistance(first, second) / Math.max(first.length, second.length, 1);
  // "Anna Jakob" and "Anna Jakob geb. Schwarz".
  const isExtension = first.includes(second) || second.includes(first);
  return isExtension ? Math.min(difference, MAX_TITLE_DIFFERENCE) : difference;
}

export function compareCandidates(first: DuplicateCandidate, second: DuplicateCandidate): number {
  return first.titleDifference - second.titleDifference || first.distanceM - second.distanceM;
}

/** Finds the stored places that a row would match, had its title or its position not changed. */
export class DuplicateFinder {
  private readonly placesByKey = new Map<string, PlaceIdentity[]>();

  constructor(places: PlaceIdentity[]) {
    for (const place of places) {
      for (const key of new Set([...listTitleKeys(place), createPositionKey(place, place)])) {
        const samePlaces = this.placesByKey.get(key);
        if (!samePlaces) this.placesByKey.set(key, [place]);
        else if (samePlaces.length < MAX_COMPARISON_COUNT) samePlaces.push(place);
      }
    }
  }

  listCandidates(values: TitleValues, position: Coordinate): DuplicateCandidate[] {
    const labels = listLabels(values);
    const comparePlaces = (keys: string[]) =>
      [...new Set(keys.flatMap((key) => this.placesByKey.get(key) ?? []))].map((place) => ({
        place,
        distanceM: getDistance(position, place),
        titleDifference: Math.min(
          1,
          ...listLabels(place).flatMap((stored) =>
            labels.map((label) => compareLabels(stored, label)),
          ),
        ),
      }));
    const titleMatches = comparePlaces(listTitleKeys(values));
    const positionMatches = comparePlaces([createPositionKey(values, position)]);
    return [
      ...titleMatches.filter(
        ({ distanceM }) => titleMatches.length === 1 || distanceM <= MAX_SHARED_TITLE_DISTANCE_M,
      ),
      ...positionMatches.filter(
        ({ titleDifference }) =>
          positionMatches.length === 1 || titleDifference <= MAX_TITLE_DIFFERENCE,
      ),
    ];
  }
}
