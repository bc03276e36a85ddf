import { z } from 'zod';

import type { Bounds } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { placeFieldSchemas } from '../../places/fields.js';
import type { ImportDefaults } from '../schemas.js';
import type { ImportRow } from './importRow.js';
import { parsePosition } from './parsePosition.js';
import { parseRowPeriod } from './parseRowPeriod.js';
import { resolveName, type CatalogTopic } from './topicCatalog.js';
import type { RowValues } from './types.js';

export interface RowRules {
  topics: CatalogTopic[];
  bounds: Bounds;
  defaults: ImportDefaults;
}

const MAX_EXTERNAL_ID_LENGTH = 200;

const { title, summary, body, address, credit, sourceUrl } = placeFieldSchemas;

const TEXT_COLUMNS = [
  {
    key: 'external_id',
    schema: z.string().max(MAX_EXTERNAL_ID_LENGTH),
    min: 1,
    max: MAX_EXTERNAL_ID_LENGTH,
  },
  { key: 'title_de', schema: title, min: LIMITS.titleMinLength, max: LIMITS.titleMaxLength },
  { key: 'title_en', schema: title, min: LIMITS.titleMinLength, max: LIMITS.titleMaxLength },
  { key: 'summary_de', schema: summary, min: 1, max: LIMITS.summaryMaxLength },
  { key: 'summary_en', schema: summary, min: 1, max: LIMITS.summaryMaxLength },
  { key: 'body_de', schema: body, min: 1, max: LIMITS.bodyMaxLength },
  { key: 'body_en', schema: body, min: 1, max: LIMITS.bodyMaxLength },
  { key: 'address', schema: address, min: 1, max: LIMITS.addressMaxLength },
  { key: 'credit', schema: credit, min: 1, max: LIMITS.creditMaxLength },
  { key: 'source_url', schema: sourceUrl, min: 1, max: LIMITS.sourceUrlMaxLength },
] as const;

const REPLACEMENT_CHARACTER = '\uFFFD';
const idSchema = z.uuid();

function parseTexts(row: ImportRow): RowValues {
  const values: RowValues = {};
  for (const { key, schema, min, max } of TEXT_COLUMNS) {
    const text = row.cells[key];
    if (text === undefined) continue;
    values[key] = text || null;
    if (text.includes(REPLACEMENT_CHARACTER) || !text.isWellFormed()) {
      row.addProblem('text_unreadable', key);
    } else if (text && !schema.safeParse(text).success) {
      if (key === 'source_url' && text.length <= max) row.addProblem('url_invalid', key);
      else row.addProblem('text_length', key, { min, max });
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
    ...parsePosition(row, bounds),
    ...parseRowPeriod(row, defaults),
  };
}
