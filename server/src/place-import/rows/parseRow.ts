import { z } from 'zod';

import type { Bounds } from '../../http/schemas.js';
import { placeFieldSchemas } from '../../places/fields.js';
import { COLUMN_KEYS, COLUMNS } from '../columns.js';
import type { ImportDefaults } from '../schemas.js';
import type { ImportRow } from './importRow.js';
import { parsePerson } from './parsePerson.js';
import { parsePosition } from './parsePosition.js';
import { parseRowPeriod } from './parseRowPeriod.js';
import { resolveName, type CatalogTopic } from './topicCatalog.js';
import type { RowValues } from './types.js';

export interface RowRules {
  topics: CatalogTopic[];
  bounds: Bounds;
  defaults: ImportDefaults;
}

const REPLACEMENT_CHARACTER = '\uFFFD';
const idSchema = z.uuid();

function isWithinLength(text: string, { min, max }: { min: number; max: number }): boolean {
  // PostgreSQL counts code points, each of which is one or two UTF-16 units.
  return text.length <= max && [...text.slice(0, 2 * min)].length >= min;
}

function parseTexts(row: ImportRow): RowValues {
  const values: Record<string, string | null> = {};
  for (const key of COLUMN_KEYS) {
    const { textLength } = COLUMNS[key];
    const text = row.cells[key];
    if (!textLength || text === undefined) continue;
    values[key] = text || null;
    if (text.includes(REPLACEMENT_CHARACTER) || !text.isWellFormed()) {
      row.addProblem('text_unreadable', key);
    } else if (text && !isWithinLength(text, textLength)) {
      row.addProblem('text_length', key, textLength);
    } else if (key === 'source_url' && !placeFieldSchemas.sourceUrl.safeParse(text).success) {
      row.addProblem('url_invalid', key);
    }
  }
  return values;
}

function parseExportFields(row: ImportRow): Pick<RowValues, 'id' | 'revision'> {
  const { id, revision } = row.cells;
  if (!id) return {};
  if (!idSchema.safeParse(id).success) row.addProblem('id_invalid', 'id');
  if (revision && !/^\d+$/.test(revision)) row.addProblem('revision_invalid', 'revision');
  return { id: id.toLowerCase(), revision: revision ? Number(revision) : undefined };
}

/** Parses every cell but the category, which depends on the topic of the matched place. */
export function parseRow(row: ImportRow, { topics, bounds, defaults }: RowRules): RowValues {
  const topicName = row.cells.topic || (defaults.topic ?? row.cells.topic);
  return {
    ...parseExportFields(row),
    topic_id:
      topicName === undefined ? undefined : resolveName(row, 'topic', topics, topicName)?.id,
    ...parseTexts(row),
    ...parsePerson(row),
    ...parsePosition(row, bounds),
    ...parseRowPeriod(row, defaults),
  };
}
