import { normalizeLabel } from './text.js';

export const COLUMN_KEYS = [
  'id',
  'revision',
  'external_id',
  'topic',
  'category',
  'title_de',
  'title_en',
  'summary_de',
  'summary_en',
  'body_de',
  'body_en',
  'address',
  'lat',
  'lon',
  'coordinates',
  'period_start',
  'period_end',
  'period',
  'credit',
  'source_url',
] as const;

export type ColumnKey = (typeof COLUMN_KEYS)[number];

const TITLE_HEADERS = ['Titel', 'Title', 'Name'];
const SUMMARY_HEADERS = ['Kurztext', 'Summary', 'Kurzbeschreibung', 'Zusammenfassung'];
const BODY_HEADERS = ['Text', 'Body', 'Beschreibung', 'Description'];

// A header without a language suffix is German, whichever language the header itself is in.
const GERMAN_SUFFIXES = ['', ' (de)', ' (Deutsch)', ' (German)'];
const ENGLISH_SUFFIXES = [' (en)', ' (Englisch)', ' (English)'];

function appendSuffixes(headers: string[], suffixes: string[]): string[] {
  return suffixes.flatMap((suffix) => headers.map((header) => header + suffix));
}

const HEADER_ALIASES: Record<ColumnKey, string[]> = {
  id: [],
  revision: [],
  external_id: ['Externe ID', 'Inventarnummer', 'Inventar-Nr.', 'Inv.-Nr.', 'Inventory number'],
  topic: ['Thema'],
  category: ['Kategorie'],
  title_de: appendSuffixes(TITLE_HEADERS, GERMAN_SUFFIXES),
  title_en: appendSuffixes(TITLE_HEADERS, ENGLISH_SUFFIXES),
  summary_de: appendSuffixes(SUMMARY_HEADERS, GERMAN_SUFFIXES),
  summary_en: appendSuffixes(SUMMARY_HEADERS, ENGLISH_SUFFIXES),
  body_de: appendSuffixes(BODY_HEADERS, GERMAN_SUFFIXES),
  body_en: appendSuffixes(BODY_HEADERS, ENGLISH_SUFFIXES),
  address: ['Adresse', 'Anschrift'],
  lat: ['Breitengrad', 'Latitude', 'Breite'],
  lon: ['Längengrad', 'Longitude', 'Länge', 'lng', 'long'],
  coordinates: ['Koordinaten', 'Geokoordinaten', 'Position', 'GPS', 'lat/lon'],
  period_start: [
    'Jahr von',
    'Start year',
    'Von',
    'From',
    'Beginn',
    'Start',
    'Zeitraum von',
    'Year from',
  ],
  period_end: ['Jahr bis', 'End year', 'Bis', 'To', 'Ende', 'End', 'Zeitraum bis', 'Year to'],
  period: ['Zeitraum', 'Jahr', 'Year'],
  credit: ['Nachweis', 'Urheber', 'Quellenangabe', 'Credits'],
  source_url: ['Link', 'URL', 'Quell-URL', 'Quelle (URL)'],
};

const COLUMN_KEY_BY_LABEL = new Map(
  COLUMN_KEYS.flatMap((key) =>
    [key, ...HEADER_ALIASES[key]].map((header) => [normalizeLabel(header), key] as const),
  ),
);

export function findColumnKey(header: string): ColumnKey | undefined {
  return COLUMN_KEY_BY_LABEL.get(normalizeLabel(header));
}

/** Returns the key and its two most common aliases, for messages. */
export function listAcceptedHeaders(key: ColumnKey): string[] {
  return [key, ...HEADER_ALIASES[key].slice(0, 2)];
}
