import { Asset } from 'expo-asset';
import { Marker } from 'maplibre-gl';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/adapters/mapTypes';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  onPress?(markerId: string): void;
}

export function PreviewMarker({ map, marker, onPress }: PreviewMarkerProps) {
  const { id, lat, lon, image, accessibilityLabel, zIndex = 0 } = marker;
  const [element] = useState(() => document.createElement('div'));
  const uri = Asset.fromModule(image as Parameters<typeof Asset.fromModule>[0]).uri;

  useEffect(() => {
    element.setAttribute('role', 'button');
    element.setAttribute('aria-label', accessibilityLabel);
    element.setAttribute('data-marker-id', id);
    element.style.setProperty('z-index', String(zIndex));
    const mapMarker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    return () => void mapMarker.remove();
  }, [map, element, id, lat, lon, accessibilityLabel, zIndex]);

  return createPortal(
    <img srcSet={`${uri} 3x`} alt="" draggable={false} onClick={() => onPress?.(id)} />,
    element,
  );
}
