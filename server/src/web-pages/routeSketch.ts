import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import { METERS_PER_DEGREE } from '../places/addressGroups.js';
import type { Tour } from '../tours/schemas.js';
import { formatDistance } from './formatters.js';
import { html, type Markup } from './html.js';
import { PAGE_TEXTS } from './texts.js';

const WIDTH = 400;
const MIN_ROUTE_HEIGHT = 70;
const MAX_ROUTE_HEIGHT = 160;
const MANY_STOPS_COUNT = 12;
const MANY_STOPS_MAX_ROUTE_HEIGHT = 300;
const MIN_EXTENT_M = 500;
const PADDING = 28;
const LEGEND_HEIGHT = 16;
const MARKER_RADIUS = 9;
const MAX_SCALE_BAR_WIDTH = 100;

interface Point {
  x: number;
  y: number;
}

/** Fits `coordinates` into the sketch, north up. Within a city, an equirectangular map is exact enough. */
function createProjection(coordinates: Coordinate[], maxRouteHeight: number) {
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lon }) => lon);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos((north * Math.PI) / 180);
  const heightM = (north - south) * METERS_PER_DEGREE;
  const widthM = Math.max((east - west) * metersPerLongitude, MIN_EXTENT_M);
  const unitsPerMeter = Math.min((WIDTH - 2 * PADDING) / widthM, maxRouteHeight / heightM);
  const height = Math.round(Math.max(heightM * unitsPerMeter, MIN_ROUTE_HEIGHT) + 2 * PADDING);
  const project = ({ lat, lon }: Coordinate): Point => ({
    x: WIDTH / 2 + (lon - (west + east) / 2) * metersPerLongitude * unitsPerMeter,
    y: height / 2 - (lat - (south + north) / 2) * METERS_PER_DEGREE * unitsPerMeter,
  });
  return { project, unitsPerMeter, height };
}

/** Returns the first position on a spiral around `point` at which a marker covers no other. */
function findFreePosition(point: Point, occupiedPoints: Point[], height: number): Point {
  const isFree = ({ x, y }: Point) =>
    Math.min(x, y, WIDTH - x, height - y) > MARKER_RADIUS &&
    occupiedPoints.every((other) => Math.hypot(other.x - x, other.y - y) > 2 * MARKER_RADIUS);
  for (let radius = 0; radius < WIDTH; radius += 0.25) {
    const angle = radius * 2;
    const candidate = {
      x: point.x + radius * Math.cos(angle),
      y: point.y + radius * Math.sin(angle),
    };
    if (isFree(candidate)) return candidate;
  }
  return point;
}

const formatPoints = (points: Point[]) =>
  points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

function renderLegend(unitsPerMeter: number, y: number, language: Language): Markup {
  const maxLengthM = MAX_SCALE_BAR_WIDTH / unitsPerMeter;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find((step) => step * magnitude <= maxLengthM) ?? 1);
  const barWidth = Math.round(lengthM * unitsPerMeter);
  const x = WIDTH - 12 - barWidth;
  return html`<path class="guide" d="M${x} ${y - 6}v6h${barWidth}v-6" />
    <text class="legend" x="${x - 6}" y="${y}">N ↑ · ${formatDistance(lengthM, language)}</text>`;
}

export function renderRouteSketch(
  { polyline, stops }: Pick<Tour, 'polyline' | 'stops'>,
  language: Language,
): Markup | null {
  if (stops.length === 0) return null;
  const { project, unitsPerMeter, height } = createProjection(
    [...polyline, ...stops.map(({ place }) => place)],
    stops.length > MANY_STOPS_COUNT ? MANY_STOPS_MAX_ROUTE_HEIGHT : MAX_ROUTE_HEIGHT,
  );
  const markerPoints: Point[] = [];
  const layers = stops.map((stop, index) => {
    const legPoints = polyline.slice(stops[index - 1]?.polylineIndex, stop.polylineIndex + 1);
    const marker = findFreePosition(project(stop.place), markerPoints, height);
    markerPoints.push(marker);
    return {
      lines: html`<polyline
          class="${stop.isStraightLeg ? 'leg straight' : 'leg'}"
          points="${formatPoints(legPoints.map(project))}"
        /><polyline class="guide" points="${formatPoints([project(stop.routePoint), marker])}" />`,
      marker: html`<g class="marker" transform="translate(${formatPoints([marker])})">
        <circle r="${MARKER_RADIUS}" />
        <text y="3.5">${index + 1}</text>
      </g>`,
    };
  });
  return html`<svg
    class="sketch"
    role="img"
    aria-label="${PAGE_TEXTS[language].tour.sketch}"
    viewBox="0 0 ${WIDTH} ${height + LEGEND_HEIGHT}"
  >
    ${layers.map(({ lines }) => lines)} ${layers.map(({ marker }) => marker)}
    ${renderLegend(unitsPerMeter, height + LEGEND_HEIGHT / 3, language)}
  </svg>`;
}
