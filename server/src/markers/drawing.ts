import { icons } from '@iconify-json/ion';
import sharp from 'sharp';

import { GLYPH_GAP, GLYPH_HEIGHT, GLYPH_STROKE_WIDTH, GLYPHS } from './glyphs.js';

const PIXEL_RATIO = 3;
const ICON_VIEW_BOX_SIZE = 512;

export const MARKER_COLORS = {
  white: '#FFFFFF',
  ink: '#1F1B16',
  gold: '#D4A843',
  remembrance: '#565B63',
} as const;

/** Image edge lengths in points, including the margin for the shadow. */
export const MARKER_SIZES = { small: 32, medium: 42, large: 58 } as const;

// Every drawing function returns an SVG fragment centred on (0, 0), in points.

export function drawCircle(diameter: number, color: string, opacity = 1): string {
  return `<circle r="${diameter / 2}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawShadow(diameter: number): string {
  return `<filter id="blur"><feGaussianBlur stdDeviation="0.7"/></filter>
    <circle cy="0.5" r="${diameter / 2}" fill-opacity="0.35" filter="url(#blur)"/>`;
}

export function drawBorderedDisc(diameter: number, color: string, borderWidth = 2): string {
  return drawCircle(diameter, MARKER_COLORS.white) + drawCircle(diameter - 2 * borderWidth, color);
}

export function drawIcon(iconName: string, size: number, color: string): string {
  const icon = icons.icons[iconName];
  if (!icon) throw new Error(`iconName "${iconName}" is not an Ionicons name`);
  const transform = `translate(${-size / 2} ${-size / 2}) scale(${size / ICON_VIEW_BOX_SIZE})`;
  return `<g color="${color}" transform="${transform}">${icon.body}</g>`;
}

/** Draws digits as paths, so that the result does not depend on the host's fonts. */
export function drawLabel(label: string, digitHeight: number, color: string): string {
  let paths = '';
  let offsetX = 0;
  for (const character of label) {
    const glyph = GLYPHS[character];
    if (!glyph) throw new Error(`label "${label}" has a character without a glyph`);
    paths += `<path transform="translate(${offsetX})" d="${glyph.path}"/>`;
    offsetX += glyph.width + GLYPH_GAP;
  }
  const scale = digitHeight / (GLYPH_HEIGHT + GLYPH_STROKE_WIDTH);
  const transform = `scale(${scale}) translate(${(GLYPH_GAP - offsetX) / 2} ${-GLYPH_HEIGHT / 2})`;
  return `<g transform="${transform}" fill="none" stroke="${color}" stroke-linecap="round"
    stroke-linejoin="round" stroke-width="${GLYPH_STROKE_WIDTH}">${paths}</g>`;
}

export function drawCluster(label: string, color: string): string[] {
  const digitHeight = Math.min(12, 17 - 2 * label.length);
  return [
    drawShadow(38),
    drawBorderedDisc(38, color, 2.5),
    drawLabel(label, digitHeight, MARKER_COLORS.white),
  ];
}

export function renderMarker(size: number, layers: string[]): Promise<Buffer> {
  const pixelSize = size * PIXEL_RATIO;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true, quality: 80, dither: 0, effort: 4 })
    .toBuffer();
}
