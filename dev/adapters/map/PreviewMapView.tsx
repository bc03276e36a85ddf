import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewProps } from '@/adapters/mapTypes';
import type { Camera } from '@/types/geo';

import type { Simulator } from '../../simulator/types';
import { createMapStyle } from './mapStyle';
import { PreviewMarker } from './PreviewMarker';
import { trackBusyState } from './trackBusyState';

// MapLibre counts zoom levels in 512-point tiles, one less than the adapter's 256-point levels.
const ZOOM_OFFSET = 1;
const ANIMATION_MS = 400;
// Only tests hide the streets, and without a GPU each pixel is expensive.
const BLANK_MAP_PIXEL_RATIO = 0.25;

function toCameraOptions({ center, zoom }: Camera) {
  return { center: { lng: center.lon, lat: center.lat }, zoom: zoom - ZOOM_OFFSET };
}

function readCamera(map: MapLibreMap): Camera {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lon: lng }, zoom: map.getZoom() + ZOOM_OFFSET };
}

interface PreviewMapViewProps extends MapViewProps {
  simulator: Simulator;
  baseMapUrl: string | null;
}

export function PreviewMapView({ ref, simulator, baseMapUrl, ...props }: PreviewMapViewProps) {
  const { isDark, tileOverlay, polylines } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [styledMap, setStyledMap] = useState<MapLibreMap | null>(null);

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        ...toCameraOptions(props.initialCamera),
        style: createMapStyle(baseMapUrl, props),
        interactive: props.isInteractive,
        attributionControl: false,
        dragRotate: false,
        maxPitch: 0,
        maxZoom: 20,
        // Without a GPU, each frame of a fade is expensive.
        fadeDuration: 0,
        pixelRatio: baseMapUrl === null ? BLANK_MAP_PIXEL_RATIO : undefined,
      }),
  );
  // Like a native event, the handler runs in a task of its own, which a trace attributes to the app.
  const reportCamera = useEffectEvent((map: MapLibreMap, isGesture: boolean) => {
    if (props.onCameraChange) setTimeout(props.onCameraChange, 0, readCamera(map), isGesture);
  });
  const reportPress = useEffectEvent((lat: number, lon: number) =>
    props.onMapPress?.({ lat, lon }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    mapRef.current = map;
    map.touchZoomRotate.disableRotation();
    void map.once('style.load', () => setStyledMap(map));
    map.on('moveend', (event) => reportCamera(map, event.originalEvent !== undefined));
    map.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === map.getCanvas()) reportPress(lngLat.lat, lngLat.lng);
    });
    const stopTracking = trackBusyState(map);

    const controls = {
      getCamera: () => readCamera(map),
      panTo: (camera: Camera) =>
        void map.jumpTo(toCameraOptions(camera), { originalEvent: new MouseEvent('mouseup') }),
    };
    const observer = new IntersectionObserver((changes) => {
      if (changes.at(-1)?.isIntersecting) simulator.setState({ map: controls });
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      stopTracking();
      map.remove();
    };
  }, [simulator]);

  useEffect(() => {
    styledMap?.setStyle(createMapStyle(baseMapUrl, { isDark, tileOverlay, polylines }));
  }, [styledMap, baseMapUrl, isDark, tileOverlay, polylines]);

  useEffect(() => {
    const route = polylines.filter((line) => !line.isDashed).flatMap((line) => line.points);
    if (route.length > 0) simulator.setState({ route });
  }, [simulator, polylines]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, isAnimated) =>
      mapRef.current?.easeTo({
        ...toCameraOptions(camera),
        duration: isAnimated ? ANIMATION_MS : 0,
      }),
  }));

  return (
    <div className="preview-map">
      <div ref={containerRef} aria-busy />
      <small style={{ bottom: props.bottomInset + 6 }}>© OpenStreetMap contributors</small>
      {styledMap &&
        props.markers.map((marker) => (
          <PreviewMarker
            key={marker.id}
            map={styledMap}
            marker={marker}
            onPress={props.onMarkerPress}
          />
        ))}
    </div>
  );
}
