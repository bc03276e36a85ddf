import { randomUUID } from 'node:crypto';

import type { Coordinate } from '../http/schemas.js';
import type { TextEncoding } from './fileSchemas.js';
import { DuplicateFinder, compareCandidates, type DuplicateCandidate } from './likelyDuplicates.js';
import { createExternalIdKey, createImportKey, type PlaceIndex } from './placeIndex.js';
import type { ImportRow } from './rows/importRow.js';
import { restoreLostCharacters } from './rows/lostCharacters.js';
import { mergeRow, type MergedRow } from './rows/mergeRow.js';
import { parseRow, type RowRules } from './rows/parseRow.js';
import {
  hasCoordinates,
  keepsStoredPosition,
  selectAddressPosition,
} from './rows/resolvePosition.js';
import type { PlaceValues, RowValues, PlaceRecord } from './rows/types.js';
import type { DuplicateChoices, LikelyDuplicate } from './schemas.js';

export interface MatchedRow {
  row: ImportRow;
  rowValues: RowValues;
  importKey: string;
  addressPositions: Coordinate[];
  placeId: string | undefined;
  /** The places that an unmatched row without an identifier resembles. */
  candidates: DuplicateCandidate[];
  duplicate?: { candidate: DuplicateCandidate; choice: LikelyDuplicate['choice'] };
}

export interface PlannedWrite {
  action: 'created' | 'updated';
  row: ImportRow;
  /** The place as it is after the import. */
  place: PlaceRecord;
  storedPlace?: PlaceRecord;
  changedKeys: (keyof PlaceValues)[];
  isGeocoded: boolean;
}

type RowDecision = PlannedWrite | { action: 'unchanged' | 'skipped' | 'refused'; row: ImportRow };

export type PlannedRow = RowDecision & { duplicate?: LikelyDuplicate };

export interface PlannerRules extends RowRules {
  overwrite: boolean;
  encoding: TextEncoding | null;
  duplicates: DuplicateChoices;
}

/** Decides what each row does, without writing. A dry run and a real run share these decisions. */
export class ImportPlanner {
  /** The stored places that rows refer to. */
  readonly matchedPlaceIds = new Set<string>();
  private readonly rowNumberByKey = new Map<string, number>();
  private duplicateFinder?: DuplicateFinder;

  constructor(
    private readonly index: PlaceIndex,
    private readonly rules: PlannerRules,
  ) {}

  matchRow(row: ImportRow, addressPositions: Coordinate[]): MatchedRow {
    const rowValues = parseRow(row, this.rules);
    const importKey = createImportKey(rowValues);
    const values = { ...addressPositions[0], ...rowValues };
    const [match, otherMatch] = this.index.findMatches(values, importKey);
    if (match) this.matchedPlaceIds.add(match.id);
    if (otherMatch) row.addProblem('match_ambiguous', null);
    if (match && row.conflictingRowNumber && !row.isRefused) {
      row.addProblem('identifier_repeated', 'external_id', { otherRow: row.conflictingRowNumber });
    }
    const candidates = match || row.isRefused ? [] : this.listCandidates(values);
    return { row, rowValues, importKey, addressPositions, placeId: match?.id, candidates };
  }

  private listCandidates(values: RowValues): DuplicateCandidate[] {
    const { id, external_id, lat, lon } = values;
    if (id || external_id || lat === undefined || lon === undefined) return [];
    this.duplicateFinder ??= new DuplicateFinder(this.index.places);
    return this.duplicateFinder.listCandidates(values, { lat, lon });
  }

  /** Pairs rows with the candidates that no row of the whole file matches, the closest first. */
  assignDuplicates(matches: MatchedRow[]): void {
    const { duplicates: choices } = this.rules;
    const pairs = matches
      .flatMap((match) => match.candidates.map((candidate) => ({ match, candidate })))
      .sort((first, second) => compareCandidates(first.candidate, second.candidate));
    for (const { match, candidate } of pairs) {
      if (match.duplicate || this.matchedPlaceIds.has(candidate.place.id)) continue;
      this.matchedPlaceIds.add(candidate.place.id);
      const choice = choices[match.row.rowNumber] ?? choices.all ?? null;
      match.duplicate = { candidate, choice };
      if (choice === 'update') match.placeId = candidate.place.id;
    }
  }

  planRow(match: MatchedRow, storedPlace: PlaceRecord | undefined): PlannedRow {
    const decision = this.decideRow(match, storedPlace);
    if (!match.duplicate || decision.action === 'refused') return decision;

    const { row, rowValues } = match;
    const { choice, candidate } = match.duplicate;
    const duplicate = {
      row: row.rowNumber,
      title: rowValues.title_de ?? rowValues.title_en ?? '',
      placeId: candidate.place.id,
      storedTitle: candidate.place.title_de ?? candidate.place.title_en ?? '',
      distanceM: candidate.distanceM,
      choice,
    };
    return choice ? { ...decision, duplicate } : { action: 'skipped', row, duplicate };
  }

  private decideRow(
    { row, rowValues, importKey, addressPositions }: MatchedRow,
    storedPlace: PlaceRecord | undefined,
  ): RowDecision {
    if (storedPlace) restoreLostCharacters(row, rowValues, storedPlace, this.rules.encoding);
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
    if (!this.rules.overwrite && !this.checkUnedited(row, rowValues, storedPlace))
      return { action: 'skipped', row };

    const revision = storedPlace.revision + 1;
    const place = { ...storedPlace, ...values, revision };
    if (changedKeys.includes('lat') || changedKeys.includes('lon')) place.is_geocoded = isGeocoded;
    // A change made in an export is an editor's change, which the original file must not undo.
    if (rowValues.id !== storedPlace.id)
      Object.assign(place, { imported_revision: revision, import_key: importKey });
    return { action: 'updated', row, place, storedPlace, changedKeys, isGeocoded };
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
