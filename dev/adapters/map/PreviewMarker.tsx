import { Asset } from 'expo-asset';
import { Marker } from 'maplibre-gl';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import type { MapMarker } from '@/adapters/mapTypes';

const objectUrlsByDataUri = new Map<string, string>();

/** A browser parses a data URI again for every element, so markers share an object URL instead. */
function toObjectUrl(dataUri: string): string {
  const cachedUrl = objectUrlsByDataUri.get(dataUri);
  if (cachedUrl) return cachedUrl;
  const binary = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
  const objectUrl = URL.createObjectURL(new Blob([bytes], { type: 'image/png' }));
  objectUrlsByDataUri.set(dataUri, objectUrl);
  return objectUrl;
}

function resolveImageUrl(image: number | string): string {
  if (typeof image === 'number') return Asset.fromModule(image).uri;
  return image.startsWith('data:') ? toObjectUrl(image) : image;
}

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  onPress?(markerId: string): void;
}

export function PreviewMarker({ map, marker, onPress }: PreviewMarkerProps) {
  const { id, lat, lon, accessibilityLabel, zIndex = 0 } = marker;
  const image = typeof marker.image === 'number' ? marker.image : marker.image.uri;
  const reportPress = useEffectEvent(() => onPress?.(id));

  // MapKit draws outside React's commit. With timers, a trace attributes this work to the stand-in.
  useEffect(() => {
    let mapMarker: Marker | undefined;
    const timer = setTimeout(() => {
      const element = Object.assign(new Image(), {
        srcset: `${resolveImageUrl(image)} 3x`,
        alt: accessibilityLabel,
        ariaLabel: accessibilityLabel,
        role: 'button',
        draggable: false,
        onclick: () => reportPress(),
      });
      element.dataset.markerId = id;
      element.style.zIndex = String(zIndex);
      mapMarker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    });
    return () => {
      clearTimeout(timer);
      setTimeout(() => mapMarker?.remove());
    };
  }, [map, id, lat, lon, image, accessibilityLabel, zIndex]);

  return null;
}
