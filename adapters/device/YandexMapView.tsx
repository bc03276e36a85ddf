import { memo, useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Marker, Polyline, Yamap, type YamapRef } from 'react-native-yamap-plus';

import type { MapMarker, MapPolyline, MapViewProps } from '../mapTypes';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './mapStyle';
import { MarkerLabels } from './MarkerLabels';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const MARKER_IMAGE_PIXEL_RATIO = 3;
const CAMERA_ANIMATION_SEC = 0.4;
const LOGO_MARGIN = 8;
const LOGO_POSITION = { horizontal: 'left', vertical: 'bottom' } as const;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const POLYLINE_Z_INDEX = -1;
// iOS applies a marker or line prop only when it differs from its default, which is 0.
const MARKER_Z_INDEX_OFFSET = 1;

interface PlacemarkProps extends Pick<MapMarker, 'id' | 'lat' | 'lon'> {
  image: number | string;
  zIndex: number;
  onPress(markerId: string): void;
}

// The props are primitives, so that a GPS fix updates one native marker instead of all of them.
const Placemark = memo(function Placemark({
  id,
  lat,
  lon,
  image,
  zIndex,
  onPress,
}: PlacemarkProps) {
  return (
    <Marker
      point={{ lat, lon }}
      source={typeof image === 'string' ? { uri: image } : image}
      // MapKit draws one image pixel per screen pixel.
      scale={PixelRatio.get() / MARKER_IMAGE_PIXEL_RATIO}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex + MARKER_Z_INDEX_OFFSET}
      // Stops the tap from also reaching onMapPress.
      handled
      onPress={() => onPress(id)}
    />
  );
});

const RouteLine = memo(function RouteLine({ points, color, outlineColor, isDashed }: MapPolyline) {
  return (
    <Polyline
      points={points}
      strokeColor={color}
      strokeWidth={5}
      outlineColor={outlineColor}
      outlineWidth={1.5}
      dashLength={8}
      gapLength={isDashed ? 6 : 0}
      zIndex={POLYLINE_Z_INDEX}
    />
  );
});

export function YandexMapView({
  ref,
  initialCamera,
  markers,
  polylines,
  tileOverlay,
  isDark,
  isInteractive,
  bottomInset,
  onCameraChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps) {
  const yamapRef = useRef<YamapRef>(null);
  // iOS moves the camera whenever initialRegion changes.
  const [initialRegion] = useState({ ...initialCamera.center, zoom: initialCamera.zoom });
  const [camera, setCamera] = useState(initialCamera);
  const hasMarkerLabels = useIsScreenReaderEnabled() && isInteractive;

  const onMarkerPressRef = useRef(onMarkerPress);
  useEffect(() => {
    onMarkerPressRef.current = onMarkerPress;
  }, [onMarkerPress]);
  const handleMarkerPress = useCallback((id: string) => onMarkerPressRef.current?.(id), []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center: { lat, lon }, zoom }, isAnimated) =>
        yamapRef.current?.setCenter(
          { lat, lon },
          zoom,
          0,
          0,
          isAnimated ? CAMERA_ANIMATION_SEC : 0,
        ),
    }),
    [],
  );

  return (
    // A static map must not take touches, or Android blocks the scroll view around it.
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <Yamap
        ref={yamapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        nightMode={isDark}
        mapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        tileOverlay={tileOverlay ?? undefined}
        interactiveDisabled={!isInteractive}
        rotateGesturesDisabled
        tiltGesturesDisabled
        logoPosition={LOGO_POSITION}
        logoPadding={{
          horizontal: PixelRatio.getPixelSizeForLayoutSize(LOGO_MARGIN),
          vertical: PixelRatio.getPixelSizeForLayoutSize(bottomInset + LOGO_MARGIN),
        }}
        onCameraPositionChangeEnd={({ nativeEvent: { point, zoom, reason } }) => {
          const nextCamera = { center: { lat: point.lat, lon: point.lon }, zoom };
          setCamera(nextCamera);
          onCameraChange?.(nextCamera, reason === 'GESTURES');
        }}
        onMapPress={({ nativeEvent: { lat, lon } }) => onMapPress?.({ lat, lon })}
      >
        {polylines
          .filter(({ points }) => points.length >= 2)
          .map((polyline) => (
            // iOS never resets gapLength to 0, so a line that becomes solid needs a new view.
            <RouteLine key={`${polyline.id}:${!!polyline.isDashed}`} {...polyline} />
          ))}
        {markers.map(({ id, lat, lon, image, zIndex = 0 }) => (
          <Placemark
            key={id}
            id={id}
            lat={lat}
            lon={lon}
            image={typeof image === 'number' ? image : image.uri}
            zIndex={zIndex}
            onPress={handleMarkerPress}
          />
        ))}
      </Yamap>
      {hasMarkerLabels && (
        <MarkerLabels markers={markers} camera={camera} onMarkerPress={handleMarkerPress} />
      )}
    </View>
  );
}
