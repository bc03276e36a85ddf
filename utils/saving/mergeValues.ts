import type { MergeConflict, MergeInput, MergeResult } from '@/types/saving';

import { isEqualValue, isRecord } from './isEqualValue';

type Fields = Record<string, unknown>;
type Sides<Value> = Record<'base' | 'local' | 'remote', Value>;
type Path = MergeConflict['path'];

/** An item that the server has not given a key yet has the key null. */
type ListItem = { key: string | null };

const isKeyedList = (value: unknown): value is ListItem[] =>
  Array.isArray(value) && value.every((item) => isRecord(item) && 'key' in item);

function mapSides<From, To>(sides: Sides<From>, select: (side: From) => To): Sides<To> {
  return { base: select(sides.base), local: select(sides.local), remote: select(sides.remote) };
}

const indexOfKey = (items: ListItem[], key: ListItem['key']) =>
  items.findIndex((item) => item.key === key);

/** Adds the items that only `others` has, each after the item that precedes it there. */
function insertMissingItems(items: ListItem[], others: ListItem[]): ListItem[] {
  const result = [...items];
  let nextIndex = 0;
  for (const item of others) {
    const index = item.key === null ? -1 : indexOfKey(result, item.key);
    if (index === -1) result.splice(nextIndex++, 0, item);
    else nextIndex = index + 1;
  }
  return result;
}

/**
 * Applies the changes from `base` to `local` on top of `remote`: objects by field, and lists by
 * their items' `key`. It follows the values' structure, so a new field needs no entry here.
 * The fields of one of `groups` are only valid together, and all come from the same side.
 */
export function mergeValues<Values extends object>(
  { remoteChoices = [], ...versions }: MergeInput<Values>,
  groups: (keyof Values & string)[][] = [],
): MergeResult<Values> {
  const conflicts: MergeConflict[] = [];

  function selectSide(sides: Sides<unknown>, path: Path, shown = sides): 'local' | 'remote' {
    const { base, local, remote } = sides;
    if (isEqualValue(local, base) || isEqualValue(local, remote)) return 'remote';
    if (isEqualValue(remote, base)) return 'local';
    const id = JSON.stringify(path);
    conflicts.push({ id, path, local: shown.local, remote: shown.remote });
    return remoteChoices.includes(id) ? 'remote' : 'local';
  }

  function mergeList(lists: Sides<ListItem[]>, path: Path): unknown[] {
    const isShared = ({ key }: ListItem) =>
      Object.values(lists).every((items) => indexOfKey(items, key) !== -1);
    const orders = mapSides(lists, (items) => items.filter(isShared).map(({ key }) => key));
    const items =
      selectSide(orders, path, lists) === 'local'
        ? insertMissingItems(lists.local, lists.remote)
        : insertMissingItems(lists.remote, lists.local);
    return items.flatMap((item) => {
      if (item.key === null) return item;
      const sides = mapSides(lists, (list) => list[indexOfKey(list, item.key)]);
      const index = indexOfKey(sides.local ? lists.local : lists.remote, item.key);
      return mergeValue(sides, [...path, { key: item.key, index }]) ?? [];
    });
  }

  function mergeFields(records: Sides<Fields>, path: Path, fieldGroups: string[][] = []): Fields {
    const merged: Fields = {};
    for (const name of Object.keys({ ...records.remote, ...records.local })) {
      if (name in merged) continue;
      const group = fieldGroups.find((names) => names.includes(name));
      if (group) {
        const sides = mapSides(records, (record) =>
          Object.fromEntries(group.map((member) => [member, record[member]])),
        );
        Object.assign(merged, sides[selectSide(sides, group.slice(0, 1))]);
      } else {
        merged[name] = mergeValue(
          mapSides(records, (record) => record[name]),
          [...path, name],
        );
      }
    }
    return merged;
  }

  function mergeValue(sides: Sides<unknown>, path: Path): unknown {
    const { base, local, remote } = sides;
    if (isRecord(base) && isRecord(local) && isRecord(remote)) {
      return mergeFields({ base, local, remote }, path);
    }
    if (isKeyedList(base) && isKeyedList(local) && isKeyedList(remote)) {
      return mergeList({ base, local, remote }, path);
    }
    return sides[selectSide(sides, path)];
  }

  const values = mergeFields(versions as Sides<Fields>, [], groups) as Values;
  return { values, conflicts };
}
