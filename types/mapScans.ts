import type { Schemas } from './api';

export type MapScan = Schemas['MapScan'];
export type MapScanPoint = Schemas['MapScanPoint'];
export type MapScanPointInput = Schemas['MapScanPointInput'];
export type MapScanPreview = Schemas['MapScanPreview'];

/** Pixels from the top left corner of the full scan. */
export type ScanPixel = Pick<MapScanPoint, 'x' | 'y'>;
