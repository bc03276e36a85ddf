/** The columns of `places` that a file can set. */
export interface PlaceValues {
  external_id: string | null;
  topic_id: string;
  category: string;
  title_de: string | null;
  title_en: string | null;
  summary_de: string | null;
  summary_en: string | null;
  body_de: string | null;
  body_en: string | null;
  address: string | null;
  lat: number;
  lon: number;
  period_start: number;
  period_end: number | null;
  credit: string | null;
  source_url: string | null;
}

export interface PlaceRecord extends PlaceValues {
  id: string;
  is_geocoded: boolean;
  revision: number;
  imported_revision: number | null;
  import_key: string | null;
}

/** The parsed values of one row. An undefined field keeps the stored value. */
export interface RowValues extends Partial<PlaceValues> {
  id?: string;
  revision?: number;
}

export const PLACE_VALUE_KEYS = [
  'external_id',
  'topic_id',
  'category',
  'title_de',
  'title_en',
  'summary_de',
  'summary_en',
  'body_de',
  'body_en',
  'address',
  'lat',
  'lon',
  'period_start',
  'period_end',
  'credit',
  'source_url',
] as const satisfies (keyof PlaceValues)[];

/** A file names the topic where the table holds its ID. */
export const toColumnKey = (key: keyof PlaceValues) => (key === 'topic_id' ? 'topic' : key);
