import { randomUUID } from 'node:crypto';

import type { Coordinate } from '../http/schemas.js';
import { createExternalIdKey, createImportKey, type PlaceIndex } from './placeIndex.js';
import type { ImportRow } from './rows/importRow.js';
import { mergeRow, type MergedRow } from './rows/mergeRow.js';
import { parseRow, type RowRules } from './rows/parseRow.js';
import {
  hasCoordinates,
  keepsStoredPosition,
  selectAddressPosition,
} from './rows/resolvePosition.js';
import type { PlaceValues, RowValues, PlaceRecord } from './rows/types.js';

interface MatchedRow {
  row: ImportRow;
  rowValues: RowValues;
  importKey: string;
  addressPositions: Coordinate[];
  placeId: string | undefined;
}

export interface PlannedWrite {
  action: 'created' | 'updated';
  row: ImportRow;
  /** The place as it is after the import. */
  place: PlaceRecord;
  changedKeys: (keyof PlaceValues)[];
  isGeocoded: boolean;
}

export type PlannedRow =
  PlannedWrite | { action: 'unchanged' | 'skipped' | 'refused'; row: ImportRow };

/** Decides what each row does, without writing. A dry run and a real run share these decisions. */
export class ImportPlanner {
  /** The number of rows that referred to a stored place. */
  matchCount = 0;
  private readonly rowNumberByKey = new Map<string, number>();

  constructor(
    private readonly index: PlaceIndex,
    private readonly rules: RowRules,
    private readonly overwrite: boolean,
  ) {}

  matchRow(row: ImportRow, addressPositions: Coordinate[]): MatchedRow {
    const rowValues = parseRow(row, this.rules);
    const importKey = createImportKey(rowValues);
    const [match, otherMatch] = this.index.findMatches(
      { ...addressPositions[0], ...rowValues },
      importKey,
    );
    if (match) this.matchCount += 1;
    if (otherMatch) row.addProblem('match_ambiguous', null);
    return { row, rowValues, importKey, addressPositions, placeId: match?.id };
  }

  planRow(
    { row, rowValues, importKey, addressPositions }: MatchedRow,
    storedPlace: PlaceRecord | undefined,
  ): PlannedRow {
    const isGeocoded = !hasCoordinates(row) && !keepsStoredPosition(row, storedPlace);
    if (isGeocoded)
      Object.assign(rowValues, selectAddressPosition(row, addressPositions, this.rules.bounds));

    const merged = mergeRow(row, rowValues, storedPlace, this.rules);
    if (!merged || !this.claimIdentity(row, merged, storedPlace, importKey))
      return { action: 'refused', row };

    const { values, changedKeys } = merged;
    if (!storedPlace) {
      const place = {
        ...values,
        id: randomUUID(),
        is_geocoded: isGeocoded,
        revision: 1,
        imported_revision: 1,
        import_key: importKey,
      };
      return { action: 'created', row, place, changedKeys, isGeocoded };
    }
    if (changedKeys.length === 0) return { action: 'unchanged', row };
    if (!this.overwrite && !this.checkUnedited(row, rowValues, storedPlace))
      return { action: 'skipped', row };

    const revision = storedPlace.revision + 1;
    const place = { ...storedPlace, ...values, revision };
    if (changedKeys.includes('lat') || changedKeys.includes('lon')) place.is_geocoded = isGeocoded;
    // A change made in an export is an editor's change, which the original file must not undo.
    if (rowValues.id !== storedPlace.id)
      Object.assign(place, { imported_revision: revision, import_key: importKey });
    return { action: 'updated', row, place, changedKeys, isGeocoded };
  }

  /** Refuses a row whose place or external ID already belongs to another row or place. */
  private claimIdentity(
    row: ImportRow,
    { values }: MergedRow,
    storedPlace: PlaceRecord | undefined,
    importKey: string,
  ): boolean {
    const externalIdKey = createExternalIdKey(values);
    const keys = [storedPlace?.id ?? importKey, ...(externalIdKey ? [externalIdKey] : [])];
    const otherRow = keys.map((key) => this.rowNumberByKey.get(key)).find(Boolean);
    const [externalIdOwner] = this.index.findByKey(externalIdKey);

    if (otherRow) {
      row.addProblem('duplicate_row', null, {
        otherRow,
        value: values.external_id ?? values.title_de ?? values.title_en,
      });
    } else if (externalIdOwner && externalIdOwner.id !== storedPlace?.id) {
      row.addProblem('external_id_taken', 'external_id', { placeId: externalIdOwner.id });
    } else {
      for (const key of keys) this.rowNumberByKey.set(key, row.rowNumber);
    }
    return !row.isRefused;
  }

  private checkUnedited(
    row: ImportRow,
    { id, revision }: RowValues,
    storedPlace: PlaceRecord,
  ): boolean {
    const isFromExport = id === storedPlace.id && revision !== undefined;
    if (storedPlace.revision === (isFromExport ? revision : storedPlace.imported_revision))
      return true;
    row.addProblem(isFromExport ? 'edited_since_export' : 'edited_since_import', null, {
      placeId: storedPlace.id,
      value: storedPlace.title_de ?? storedPlace.title_en,
    });
    return false;
  }
}

export function isPlannedWrite(plannedRow: PlannedRow): plannedRow is PlannedWrite {
  return 'place' in plannedRow;
}
