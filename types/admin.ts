import type { Schemas } from './api';

export type AdminHistoricalMap = Schemas['AdminHistoricalMap'];
export type AdminTopic = Schemas['AdminTopic'];
export type ImportProblem = Schemas['PlaceImportProblem'];
export type ImportFileErrorDetails = Schemas['PlaceImportFileError'];
export type ImportReport = Schemas['PlaceImportReport'];
export type PinIcon = Schemas['PinIcon'];
