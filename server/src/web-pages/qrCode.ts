import QRCode from 'qrcode';

import { Markup } from './html.js';

/** Returns an SVG document. Level Q still scans with a quarter of the code scratched or covered. */
export async function renderQrCode(url: string): Promise<Markup> {
  return new Markup(await QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'Q' }));
}
