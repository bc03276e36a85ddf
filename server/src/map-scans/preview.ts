import type { ServiceContext } from '../context.js';
import { executeStatement, runInTransaction } from '../database/queries.js';
import type { ControlPoint } from '../historical-maps/definition.js';
import { fitGeoreference } from '../historical-maps/georeference.js';
import type { TileSet } from '../historical-maps/queries.js';
import type { ScanSize } from '../historical-maps/scan.js';
import { mercator } from '../historical-maps/tileGrid.js';
import { estimateResolution, selectZoomRange } from '../historical-maps/writeTileSet.js';
import { createFieldError } from '../http/errors.js';
import type { Bounds } from '../http/schemas.js';
import { toControlPoints } from './points.js';
import { getScan, lockScan } from './queries.js';
import { schedulePreviewRenders } from './renderPreview.js';
import type { MapScan } from './schemas.js';
import { createUrlKey } from './storage.js';

// A spline bends the scan's edges, so its corners alone do not enclose it.
const EDGE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** The part of the city that the scan covers when `points` place it. */
function calculateBounds(points: ControlPoint[], scan: ScanSize, cityBounds: Bounds): Bounds {
  const { toMercator } = fitGeoreference(points);
  const scanPositions = EDGE_FRACTIONS.flatMap((column) =>
    EDGE_FRACTIONS.map((row) =>
      mercator.inverse(toMercator([column * scan.width, row * scan.height])),
    ),
  );
  const lons = [...scanPositions.map(([lon]) => lon), ...points.map(({ lon }) => lon)];
  const lats = [...scanPositions.map(([, lat]) => lat), ...points.map(({ lat }) => lat)];
  const [west, south, east, north] = cityBounds;
  return [
    Math.max(Math.min(...lons), west),
    Math.max(Math.min(...lats), south),
    Math.min(Math.max(...lons), east),
    Math.min(Math.max(...lats), north),
  ];
}

/** Starts rendering the tiles of the current points, unless they exist or are under way. */
export async function requestPreview(context: ServiceContext, id: string): Promise<MapScan> {
  await runInTransaction(context.pool, async (transaction) => {
    const scan = await lockScan(transaction, id);
    if (scan.problem) {
      const { code, pointIds } = scan.problem;
      throw createFieldError('points', `${code} (${pointIds.join(', ')})`);
    }
    if (scan.preview && scan.preview.status !== 'failed') return;

    const points = toControlPoints(scan);
    const bounds = calculateBounds(points, scan, context.config.city.bounds);
    const zoomRange = selectZoomRange(bounds, estimateResolution(points));
    const tileSet: TileSet = { id, version: createUrlKey(), bounds, ...zoomRange };
    await executeStatement(
      transaction,
      `UPDATE map_scans
       SET preview = $2, preview_status = 'rendering', preview_progress = 0,
         render_lease_expires_at = now(), render_attempt_count = 0
       WHERE id = $1`,
      [id, tileSet],
    );
  });
  schedulePreviewRenders(context);
  return getScan(context.pool, id);
}
