import sharp from 'sharp';
import { expect, test } from 'vitest';

import { CLUSTER_LABELS, PIN_ICONS } from '../../src/markers/schemas.js';
import { renderPinMarkers, renderTopicMarkers } from '../../src/markers/topicMarkers.js';

const STYLE = { color: '#B23A2E', icon: 'flag' } as const;

const decodeDataUri = (dataUri: string) =>
  sharp(Buffer.from(dataUri.split(',')[1] ?? '', 'base64'));

async function readColor(dataUri: string, left: number, top: number): Promise<number[]> {
  const pixel = decodeDataUri(dataUri).extract({ left, top, width: 1, height: 1 }).removeAlpha();
  return [...(await pixel.raw().toBuffer())];
}

// The palette may shift a colour by a few steps.
const approximateColor = (...channels: number[]) =>
  channels.map((value) => expect.closeTo(value, -1));

test('a pin is a 96-pixel PNG in the colour of its topic', async () => {
  const { pin } = await renderTopicMarkers(STYLE);
  expect(await decodeDataUri(pin).metadata()).toMatchObject({ format: 'png', width: 96 });
  expect(await readColor(pin, 48, 18)).toEqual(approximateColor(0xb2, 0x3a, 0x2e));
});

test('the ring of a selected pin is gold, and grey for a sensitive place', async () => {
  const { selectedPin, selectedSensitivePin } = await renderTopicMarkers(STYLE);
  expect(await readColor(selectedPin, 87, 14)).toEqual(approximateColor(0xd4, 0xa8, 0x43));
  expect(await readColor(selectedSensitivePin, 87, 14)).toEqual(approximateColor(0x56, 0x5b, 0x63));
});

test('every cluster label has its own image', async () => {
  const { clusters } = await renderTopicMarkers(STYLE);
  expect(Object.keys(clusters)).toEqual(CLUSTER_LABELS);
  expect(new Set(Object.values(clusters)).size).toBe(CLUSTER_LABELS.length);
});

test('every icon draws a different pin', async () => {
  const markers = await Promise.all(PIN_ICONS.map((icon) => renderPinMarkers({ ...STYLE, icon })));
  expect(new Set(markers.map(({ pin }) => pin)).size).toBe(PIN_ICONS.length);
});

test('a style is rendered once', async () => {
  expect(await renderTopicMarkers(STYLE)).toBe(await renderTopicMarkers({ ...STYLE }));
});
