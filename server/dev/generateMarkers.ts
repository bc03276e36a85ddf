// Writes the markers that the app bundles. Run `npm run markers` after a change to their design.
import { mkdir, writeFile } from 'node:fs/promises';

import {
  drawBorderedDisc,
  drawCircle,
  drawCluster,
  drawIcon,
  drawLabel,
  drawShadow,
  MARKER_COLORS,
  MARKER_SIZES,
  renderMarker,
} from '../src/markers/drawing.js';
import { CLUSTER_LABELS } from '../src/markers/schemas.js';

const OUTPUT_DIRECTORY = new URL('../../assets/markers/', import.meta.url);
const MAX_STOP_COUNT = 30;
const VISITED_COLOR = '#276B36';
const USER_COLOR = '#2F7BF5';
const USER_MARKER_SIZE = 44;

const { white, ink, gold, remembrance } = MARKER_COLORS;
const { small, medium } = MARKER_SIZES;

async function writeMarker(name: string, size: number, layers: string[]): Promise<void> {
  await writeFile(new URL(`${name}.png`, OUTPUT_DIRECTORY), await renderMarker(size, layers));
}

function drawSmallMarker(color: string, symbol: string): string[] {
  return [drawShadow(28), drawBorderedDisc(28, color), symbol];
}

function drawMediumMarker(color: string, symbol: string): string[] {
  return [drawShadow(38), drawBorderedDisc(38, color, 2.5), symbol];
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (let stopNumber = 1; stopNumber <= MAX_STOP_COUNT; stopNumber += 1) {
  const label = String(stopNumber);
  await writeMarker(`stop-${label}`, small, drawSmallMarker(ink, drawLabel(label, 10.5, white)));
  await writeMarker(
    `stop-current-${label}`,
    medium,
    drawMediumMarker(gold, drawLabel(label, 13.5, ink)),
  );
  await writeMarker(
    `stop-remembrance-${label}`,
    medium,
    drawMediumMarker(remembrance, drawLabel(label, 13.5, white)),
  );
}

for (const label of CLUSTER_LABELS) {
  await writeMarker(`cluster-mixed-${label.replace('+', 'plus')}`, medium, drawCluster(label, ink));
}

await writeMarker(
  'stop-visited',
  small,
  drawSmallMarker(VISITED_COLOR, drawIcon('checkmark-round', 13, white)),
);
await writeMarker('search-pin', medium, drawMediumMarker(gold, drawIcon('location', 21, ink)));
await writeMarker('walk-start', medium, drawMediumMarker(ink, drawIcon('location', 21, white)));
await writeMarker('user-dot', USER_MARKER_SIZE, [
  drawCircle(USER_MARKER_SIZE, USER_COLOR, 0.2),
  drawShadow(20),
  drawBorderedDisc(20, USER_COLOR, 3),
]);
