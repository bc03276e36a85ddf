const DEGREES = String.raw`[+-]?\d{1,3}[.,]\d+`;
const LATITUDE_PATTERN = /^([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*N?$/i;
const LONGITUDE_PATTERN = /^([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*[EO]?$/i;
const PAIR_PATTERN = new RegExp(
  String.raw`^[([]?(${DEGREES}) ?°? ?N?[\s,;/|]+(${DEGREES}) ?°? ?[EO]?[)\]]?(?:\s*[,;](\D*))?$`,
  'i',
);
const WKT_POINT_PATTERN = new RegExp(String.raw`^POINT ?\((${DEGREES}) (${DEGREES})\)$`, 'i');
// Two digits are ambiguous (33 or 1933), so an early year needs leading zeros.
const YEAR_PATTERN = /^(-?\d{3,4})(?:[.,]0{1,2})?$/;
const GROUPED_YEAR_PATTERN = /^([12])[.,\s](\d{3})$/;
const YEAR_RANGE_PATTERN = /^(\d{3,4}) ?(?:[-–—/]|bis|to) ?(\d{2,4})$/i;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

export function parseDegrees(text: string, axis: 'lat' | 'lon'): number | undefined {
  const degrees = (axis === 'lat' ? LATITUDE_PATTERN : LONGITUDE_PATTERN).exec(text)?.[1];
  return degrees === undefined ? undefined : parseDecimal(degrees);
}

/**
 * Parses "lat, lon" or a WKT point, which has the longitude first. A remark may follow the pair
 * after a comma, unless it has digits and so could be a second position.
 */
export function parseCoordinatePair(
  text: string,
): { lat: number; lon: number; remark: string } | undefined {
  const [, pointLon, pointLat] = WKT_POINT_PATTERN.exec(text) ?? [];
  const [, lat = pointLat, lon = pointLon, remark = ''] = PAIR_PATTERN.exec(text) ?? [];
  if (lat === undefined || lon === undefined) return undefined;
  return { lat: parseDecimal(lat), lon: parseDecimal(lon), remark: remark.trim() };
}

export function parseYear(text: string): number | undefined {
  const year = YEAR_PATTERN.exec(text.replace(GROUPED_YEAR_PATTERN, '$1$2'))?.[1];
  return year === undefined ? undefined : Number(year);
}

/** Parses "1848", "1933–1945" or "1848/49". */
export function parsePeriod(text: string): { start: number; end: number | null } | undefined {
  const year = parseYear(text);
  if (year !== undefined) return { start: year, end: null };
  const [, start, end] = YEAR_RANGE_PATTERN.exec(text) ?? [];
  if (start === undefined || end === undefined) return undefined;
  const century = end.length === 2 ? start.slice(0, -2) : '';
  return { start: Number(start), end: Number(century + end) };
}
