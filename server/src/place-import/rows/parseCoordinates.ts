type Axis = 'lat' | 'lon';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DECIMAL = String.raw`[+-]?\d{1,3}[.,]\d+`;
const SEXAGESIMAL = String.raw`(${NUMBER}) ?[°º] ?(${NUMBER}) ?['′’´](?: ?(${NUMBER}) ?(?:["″”“]|['′’´]{2})?)?`;
// "O" is the German "Ost".
const HEMISPHERES = { lat: 'NS', lon: 'EOW' };

const createDegreesPattern = (axis: Axis) =>
  new RegExp(
    String.raw`^([+-]|[${HEMISPHERES[axis]}] ?)?(?:${SEXAGESIMAL}|(${NUMBER}) ?[°º]?) ?([${HEMISPHERES[axis]}])?$`,
    'i',
  );
const DEGREES_PATTERNS = { lat: createDegreesPattern('lat'), lon: createDegreesPattern('lon') };

// In a pair, a decimal needs its fraction: "50,1106" is one number.
const createPairPart = (axis: Axis) =>
  String.raw`(?:[${HEMISPHERES[axis]}] ?)?(?:[+-]?${SEXAGESIMAL}|${DECIMAL} ?[°º]?)(?: ?[${HEMISPHERES[axis]}])?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^[([]?(?<lat>${createPairPart('lat')})[ ,;/|]+(?<lon>${createPairPart('lon')})[)\]]?(?: ?[,;](?<remark>\D*))?$`,
  'i',
);
const WKT_POINT_PATTERN = new RegExp(
  String.raw`^(?:SRID=4326;)?POINT ?Z? ?\((?<lon>${DECIMAL}) (?<lat>${DECIMAL})(?: [\d.-]+)?\)$`,
  'i',
);
const SCIENTIFIC_PATTERN = /^-?\d[.,]\d+e[+-]?0?[01]$/i;
// UTM and Gauss-Krüger coordinates are metres, with six or seven digits.
const PROJECTED_PATTERN = /(?<![\d.,])\d{6,7}(?!\d)/;

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));
const collapseSpaces = (text: string) => text.replace(/\s+/g, ' ').replaceAll('−', '-');

/** Parses decimal degrees, or degrees with minutes and optional seconds. */
export function parseDegrees(text: string, axis: Axis): number | undefined {
  if (SCIENTIFIC_PATTERN.test(text)) return parseDecimal(text);
  const match = DEGREES_PATTERNS[axis].exec(collapseSpaces(text));
  if (!match) return undefined;
  const [, prefix = '', degrees, minutesText, secondsText, decimal, suffix = ''] = match;
  const sign = /[-SW]/i.test(prefix + suffix) ? -1 : 1;
  if (decimal) return sign * parseDecimal(decimal);

  const minutes = parseDecimal(minutesText);
  const seconds = parseDecimal(secondsText);
  if (minutes >= 60 || seconds >= 60) return undefined;
  return sign * Number((parseDecimal(degrees) + minutes / 60 + seconds / 3600).toFixed(7));
}

export const isWktPoint = (text: string) => WKT_POINT_PATTERN.test(collapseSpaces(text));

export const isProjectedCoordinate = (text: string) => PROJECTED_PATTERN.test(text);

/**
 * Parses "lat, lon" or a WKT point, which has the longitude first. A remark may follow the pair
 * after a comma, unless it has digits and so could be a second position.
 */
export function parseCoordinatePair(
  cellText: string,
): { lat: number; lon: number; remark: string } | undefined {
  const text = collapseSpaces(cellText);
  const parts = (WKT_POINT_PATTERN.exec(text) ?? PAIR_PATTERN.exec(text))?.groups ?? {};
  const lat = parseDegrees(parts.lat?.trim() ?? '', 'lat');
  const lon = parseDegrees(parts.lon?.trim() ?? '', 'lon');
  if (lat === undefined || lon === undefined) return undefined;
  return { lat, lon, remark: parts.remark?.trim() ?? '' };
}
