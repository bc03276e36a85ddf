import type { Schemas } from './api';

export type AdminHistoricalMap = Schemas['AdminHistoricalMap'];
export type AdminTopic = Schemas['AdminTopic'];
export type DuplicateChoice = NonNullable<ImportDuplicate['choice']>;
export type ImportDuplicate = ImportReport['duplicates'][number];
export type ImportFileColumn = Schemas['PlaceImportFileColumn'];
export type ImportProblem = Schemas['PlaceImportProblem'];
export type ImportFileErrorDetails = Schemas['PlaceImportFileError'];
export type ImportReport = Schemas['PlaceImportReport'];
export type PinIcon = Schemas['PinIcon'];
export type PlaceGap = Schemas['PlaceGap'];

export const PLACE_GAPS: PlaceGap[] = [
  'english',
  'englishFate',
  'credit',
  'description',
  'position',
];
