import type { PlaceColumns } from '../../places/columns.js';
import { VALUE_COLUMNS } from '../columns.js';

/** The columns of `places` that a file can set. */
export interface PlaceValues extends PlaceColumns {
  external_id: string | null;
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

export const PLACE_VALUE_KEYS = Object.keys(VALUE_COLUMNS).map((key) =>
  key === 'topic' ? 'topic_id' : key,
) as (keyof PlaceValues)[];

/** A file names the topic where the table holds its ID. */
export const toColumnKey = (key: keyof PlaceValues) => (key === 'topic_id' ? 'topic' : key);
