import { LRUCache } from 'lru-cache';

import {
  drawBorderedDisc,
  drawCircle,
  drawCluster,
  drawIcon,
  drawShadow,
  MARKER_COLORS,
  MARKER_SIZES,
  renderMarker,
} from './drawing.js';
import { CLUSTER_LABELS, type PinIcon, type PinMarkers, type TopicMarkers } from './schemas.js';

interface TopicStyle {
  /** `#RRGGBB` */
  color: string;
  icon: PinIcon;
}

const markerCache = new LRUCache<string, TopicMarkers, TopicStyle>({
  max: 100,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, { context }) => renderAllMarkers(context),
});

const pinCache = new LRUCache<string, PinMarkers, TopicStyle>({
  max: 500,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, { context }) => renderAllPins(context),
});

export function renderPinMarkers({ color, icon }: TopicStyle): Promise<PinMarkers> {
  return pinCache.forceFetch(`${color} ${icon}`, { context: { color, icon } });
}

export function renderTopicMarkers({ color, icon }: TopicStyle): Promise<TopicMarkers> {
  return markerCache.forceFetch(`${color} ${icon}`, { context: { color, icon } });
}

async function renderAllPins(style: TopicStyle): Promise<PinMarkers> {
  const [pin, selectedPin, selectedSensitivePin] = await Promise.all([
    renderPin(style),
    renderSelectedPin(style, MARKER_COLORS.gold),
    renderSelectedPin(style, MARKER_COLORS.remembrance),
  ]);
  return { pin, selectedPin, selectedSensitivePin };
}

async function renderAllMarkers(style: TopicStyle): Promise<TopicMarkers> {
  const [pins, ...clusterEntries] = await Promise.all([
    renderPinMarkers(style),
    ...CLUSTER_LABELS.map(async (label) => {
      const dataUri = await renderDataUri(MARKER_SIZES.medium, drawCluster(label, style.color));
      return [label, dataUri] as const;
    }),
  ]);
  return { ...pins, clusters: Object.fromEntries(clusterEntries) };
}

function renderPin({ color, icon }: TopicStyle): Promise<string> {
  return renderDataUri(MARKER_SIZES.small, [
    drawShadow(28),
    drawBorderedDisc(28, color),
    drawIcon(icon, 13, MARKER_COLORS.white),
  ]);
}

function renderSelectedPin({ color, icon }: TopicStyle, ringColor: string): Promise<string> {
  return renderDataUri(MARKER_SIZES.large, [
    drawShadow(52),
    drawCircle(52, ringColor),
    drawBorderedDisc(45, color, 3),
    drawIcon(icon, 20, MARKER_COLORS.white),
  ]);
}

async function renderDataUri(size: number, layers: string[]): Promise<string> {
  const png = await renderMarker(size, layers);
  return `data:image/png;base64,${png.toString('base64')}`;
}
