import type { RowValues, PlaceRecord } from './rows/types.js';
import { normalizeText } from './text.js';

// About 10 cm, so that a spreadsheet program's rounding does not make a new place.
const POSITION_KEY_DECIMALS = 6;

export function createExternalIdKey({ topic_id, external_id }: RowValues): string | undefined {
  return external_id ? JSON.stringify([topic_id, external_id]) : undefined;
}

function createTitleKey({ topic_id, lat, lon, address }: RowValues, title?: string | null): string {
  const location =
    lat === undefined || lon === undefined
      ? address
      : `${lat.toFixed(POSITION_KEY_DECIMALS)},${lon.toFixed(POSITION_KEY_DECIMALS)}`;
  return JSON.stringify([topic_id, normalizeText(title ?? ''), location]);
}

function listTitleKeys(values: RowValues): string[] {
  return [values.title_de, values.title_en].flatMap((title) =>
    title ? createTitleKey(values, title) : [],
  );
}

/**
 * Identifies a row by its own values. Stored as `import_key`, it finds the place again after
 * an editor has changed its topic, title or position.
 */
export function createImportKey(values: RowValues): string {
  return createExternalIdKey(values) ?? createTitleKey(values, values.title_de ?? values.title_en);
}

export type PlaceIdentity = Pick<
  PlaceRecord,
  'id' | 'topic_id' | 'external_id' | 'import_key' | 'title_de' | 'title_en' | 'lat' | 'lon'
>;

/** The identities of the stored places as they were before the import. */
export class PlaceIndex {
  readonly places: PlaceIdentity[] = [];
  private readonly placesByKey = new Map<string, PlaceIdentity[]>();

  add(place: PlaceIdentity): void {
    this.places.push(place);
    const externalIdKey = createExternalIdKey(place);
    const keys = [place.id, externalIdKey, ...listTitleKeys(place)];
    if (place.import_key && place.import_key !== externalIdKey)
      keys.push(`import:${place.import_key}`);
    for (const key of new Set(keys)) {
      if (!key) continue;
      const places = this.placesByKey.get(key);
      if (places) places.push(place);
      else this.placesByKey.set(key, [place]);
    }
  }

  findByKey(key: string | undefined): PlaceIdentity[] {
    return (key && this.placesByKey.get(key)) || [];
  }

  /** Matches by ID, else by topic and external ID, else by topic, title and position. */
  findMatches(values: RowValues, importKey: string): PlaceIdentity[] {
    for (const key of [values.id, createExternalIdKey(values), `import:${importKey}`]) {
      const matches = this.findByKey(key);
      if (matches.length > 0) return matches;
    }
    const titleMatches = new Set(listTitleKeys(values).flatMap((key) => this.findByKey(key)));
    // Two different external IDs are two places, even with one title and position.
    return [...titleMatches].filter((place) => !values.external_id || !place.external_id);
  }
}
