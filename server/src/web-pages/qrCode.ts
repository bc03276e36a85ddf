import QRCode from 'qrcode';

import { Markup } from './html.js';

const QUIET_ZONE_MODULE_COUNT = 4;
/** About 0.5 mm on paper. */
const MODULE_WIDTH_PX = 2;

/** Returns an SVG document. Level Q still scans with a quarter of the code scratched or covered. */
export async function renderQrCode(url: string): Promise<Markup> {
  return new Markup(await QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'Q' }));
}

/** For a long `url`: the SVG has the fewest modules, and a width at which each stays scannable. */
export async function renderSizedQrCode(url: string): Promise<Markup> {
  const options = { errorCorrectionLevel: 'L', margin: QUIET_ZONE_MODULE_COUNT } as const;
  const moduleCount = QRCode.create(url, options).modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  const width = moduleCount * MODULE_WIDTH_PX;
  return new Markup(await QRCode.toString(url, { ...options, type: 'svg', width }));
}
