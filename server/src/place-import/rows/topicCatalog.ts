import { normalizeLabel } from '../text.js';
import type { ImportRow } from './importRow.js';

interface NamedEntry {
  key: string;
  names: (string | null)[];
}

export interface CatalogTopic extends NamedEntry {
  id: string;
  categories: NamedEntry[];
}

/** Returns the entry with this key, or else every entry with this name in any language. */
export function findEntries<Entry extends NamedEntry & { id?: string }>(
  entries: Entry[],
  text: string,
): Entry[] {
  const keyMatch = entries.find(({ id, key }) => key === text || id === text);
  if (keyMatch) return [keyMatch];
  const label = normalizeLabel(text);
  return entries.filter(({ key, names }) =>
    [key, ...names].some((name) => name && normalizeLabel(name) === label),
  );
}

/** Returns the one entry that `text` names, or adds a problem to the row. */
export function resolveName<Entry extends NamedEntry>(
  row: ImportRow,
  column: 'topic' | 'category',
  entries: Entry[],
  text: string,
): Entry | undefined {
  const matches = findEntries(entries, text);
  if (matches.length === 1) return matches[0];

  if (text === '') {
    row.addProblem('value_missing', column);
  } else if (matches.length === 0) {
    row.addProblem(`${column}_unknown`, column, {
      value: text,
      acceptedValues: entries.map(({ key }) => key),
    });
  } else {
    row.addProblem('name_ambiguous', column, {
      value: text,
      acceptedValues: matches.map(({ key }) => key),
    });
  }
  return undefined;
}
