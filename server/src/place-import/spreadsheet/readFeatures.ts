import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { getCenterOfBounds } from 'geolib';
import { z } from 'zod';

import { ImportFileError, createDamagedFileError, createUnsupportedFileError } from '../errors.js';
import { createTable } from './createTable.js';
import type { Cell, SourceTable } from './types.js';

type FeatureTable = Omit<SourceTable, 'format' | 'encoding'>;

export const GEOMETRY_HEADER = 'geometry';

// WGS 84 and ETRS89, which differ by less than a metre.
const GEOGRAPHIC_CRS_PATTERN = /(CRS:?84|\b4326|\b4258|\b4979)$/;
// Presentation, which togeojson copies into the properties.
const KML_STYLE_PATTERN = /^(style(Url|Hash|MapHash)$|visibility$|(icon|label|stroke|fill)(-|$))/;

const geometrySchema = z.object({
  coordinates: z.unknown().optional(),
  geometries: z.array(z.object({ coordinates: z.unknown().optional() })).optional(),
});
const featureSchema = z.object({
  geometry: geometrySchema.nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
const collectionSchema = z.object({
  features: z.array(featureSchema),
  crs: z.object({ properties: z.object({ name: z.string().optional() }) }).nullish(),
});

function createProjectionError(crsName?: string): ImportFileError {
  return new ImportFileError({
    code: 'projection_unsupported',
    message: `The positions are in a projected coordinate system${crsName ? ` (${crsName})` : ''}. Export the file with WGS 84 (EPSG:4326).`,
    name: crsName,
  });
}

function listPositions(coordinates: unknown): { lat: number; lon: number }[] {
  if (!Array.isArray(coordinates)) return [];
  if (Array.isArray(coordinates[0])) return coordinates.flatMap(listPositions);
  return coordinates.length < 2
    ? []
    : [{ lon: Number(coordinates[0]), lat: Number(coordinates[1]) }];
}

function convertGeometry(geometry: z.infer<typeof featureSchema>['geometry']): Cell {
  const parts = geometry?.geometries ?? [geometry];
  const positions = parts.flatMap((part) => listPositions(part?.coordinates));
  const [first] = positions;
  if (!first) return '';
  if (Math.abs(first.lat) > 180 && Math.abs(first.lon) > 180) throw createProjectionError();
  if (positions.length === 1) return `${formatDegrees(first.lat)}, ${formatDegrees(first.lon)}`;
  const { latitude, longitude } = getCenterOfBounds(positions);
  return { text: `${formatDegrees(latitude)}, ${formatDegrees(longitude)}`, isCenter: true };
}

/** Seven decimals are a centimetre. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}

function formatProperty(value: unknown): string {
  if (value === null || typeof value !== 'object') return String(value ?? '');
  if (Array.isArray(value)) return value.map(formatProperty).join('; ');
  // togeojson wraps an HTML description.
  return '@type' in value && 'value' in value ? String(value.value) : JSON.stringify(value);
}

function createFeatureTable(
  features: z.infer<typeof featureSchema>[],
  isIncluded: (propertyName: string) => boolean = () => true,
): FeatureTable {
  const records = features.map(({ geometry, properties }) => {
    const record = new Map<string, Cell>();
    for (const [name, value] of Object.entries(properties ?? {})) {
      if (isIncluded(name)) record.set(name, formatProperty(value));
    }
    return record.set(GEOMETRY_HEADER, convertGeometry(geometry));
  });
  return { ...createTable(records), firstRowNumber: 1, rowUnit: 'feature', ignoredSheets: [] };
}

function parseOrThrowDamaged<Content>(formatName: string, parse: () => Content): Content {
  try {
    return parse();
  } catch {
    throw createDamagedFileError(formatName);
  }
}

export function readGeoJson(text: string): FeatureTable {
  const content: unknown = parseOrThrowDamaged('GeoJSON', () => JSON.parse(text));
  const type = z.object({ type: z.enum(['Feature', 'FeatureCollection']) }).safeParse(content)
    .data?.type;
  if (!type) throw createUnsupportedFileError('JSON');
  const { features, crs } = parseOrThrowDamaged('GeoJSON', () =>
    collectionSchema.parse(type === 'Feature' ? { features: [content] } : content),
  );
  const crsName = crs?.properties.name;
  if (crsName && !GEOGRAPHIC_CRS_PATTERN.test(crsName)) {
    throw createProjectionError(crsName.replace(/^urn:ogc:def:crs:EPSG:[\d.]*:/, 'EPSG:'));
  }
  return createFeatureTable(features);
}

function parsePlacemarks(text: string): z.infer<typeof featureSchema>[] {
  // Without a handler, xmldom prints what it can recover from. It throws on the rest.
  const parser = new DOMParser({ onError: () => undefined });
  const document = parser.parseFromString(text.trimStart(), 'text/xml');
  // togeojson casts a field with a numeric type, so that an empty year would become 0.
  for (const field of [...document.getElementsByTagName('SimpleField')]) {
    field.removeAttribute('type');
  }
  const { features } = collectionSchema.parse(kml(document));
  // It also returns each GroundOverlay and NetworkLink, which this property marks.
  return features.filter(({ properties }) => !properties?.['@geometry-type']);
}

export function readKml(text: string): FeatureTable {
  if (!/<kml[\s>]/.test(text)) {
    throw createUnsupportedFileError(/<html[\s>]/i.test(text) ? 'HTML' : 'XML');
  }
  const placemarks = parseOrThrowDamaged('KML', () => parsePlacemarks(text));
  return createFeatureTable(placemarks, (name) => !KML_STYLE_PATTERN.test(name));
}
