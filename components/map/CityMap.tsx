import { useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker, MapPolyline, MapTileOverlay } from '@/adapters/mapTypes';
import { CoverageHint } from '@/components/historicalMaps/CoverageHint';
import { HistoricalMapButton } from '@/components/historicalMaps/HistoricalMapButton';
import { HistoricalMapCard } from '@/components/historicalMaps/HistoricalMapCard';
import { recordTouch } from '@/components/ui/guardPress';
import { createThemedStyles } from '@/context/ThemeContext';
import { useCity } from '@/hooks/content/useCity';
import { useSelectedHistoricalMap } from '@/hooks/historicalMaps/useHistoricalMaps';
import { useTileOverlay } from '@/hooks/historicalMaps/useTileOverlay';
import { STREET_ZOOM, useMapCamera, type CityMapHandle } from '@/hooks/map/useMapCamera';
import { useMapStatus } from '@/hooks/map/useMapStatus';
import type { Camera, Coordinate } from '@/types/geo';
import { isLayerInView } from '@/utils/historicalLayer';
import type { MapInsets, Viewport } from '@/utils/mapViewport';

import { MapOverlays } from './MapOverlays';
import { MapSurface, MapSurfaceWithUser } from './MapSurface';
import { MapUnavailable } from './MapUnavailable';

export type { CityMapHandle };

export interface CityMapProps {
  ref?: Ref<CityMapHandle>;
  /** Defaults to the city centre. */
  initialCamera?: Camera;
  /** The camera shows all of these, and refits when the array's identity changes. */
  fitPoints?: Coordinate[];
  insets?: Partial<MapInsets>;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  isInteractive?: boolean;
  showsUser?: boolean;
  /** Adds the layers button and draws the historical map that the user has chosen. */
  hasHistoricalLayer?: boolean;
  /** Tiles to draw on a map without the historical layer. */
  tileOverlay?: MapTileOverlay | null;
  /** Round buttons, stacked under the layers button. */
  controls?: ReactNode;
  /** A card above the bottom inset. It takes the place of the historical map's card. */
  card?: ReactNode;
  /** Replaces the explanation shown when there is no consent, no key or no provider. */
  fallback?: ReactNode;
  onViewportChange?(viewport: Viewport, isGesture: boolean): void;
  onMarkerPress?(markerId: string): void;
  onMapPress?(coordinate: Coordinate): void;
}

const NO_ITEMS: never[] = [];
/** With less free height than this, the opacity slider moves into the picker. */
const MIN_FULL_LAYOUT_HEIGHT = 440;

/** The one wrapper over the map adapter. It fills its parent. */
export function CityMap({
  ref,
  markers = NO_ITEMS,
  polylines = NO_ITEMS,
  isInteractive = true,
  hasHistoricalLayer = false,
  card,
  ...props
}: CityMapProps) {
  const styles = useStyles();
  const { status } = useMapStatus();
  const center = useCity().data?.center;
  const cityCamera = useMemo(() => center && { center, zoom: STREET_ZOOM }, [center]);
  const [cardHeight, setCardHeight] = useState(0);
  const insets = { top: 0, bottom: 0, ...props.insets };
  const { mapRef, handle, size, viewport, handleCameraChange, handleLayout } = useMapCamera({
    initialCamera: props.initialCamera ?? cityCamera,
    fitPoints: props.fitPoints,
    insets,
    cardHeight,
    onViewportChange: props.onViewportChange,
  });
  useImperativeHandle(ref, () => handle);

  const historicalMap = useSelectedHistoricalMap(hasHistoricalLayer);
  const isCovered = historicalMap && viewport && isLayerInView(historicalMap, viewport);
  const tileOverlay = useTileOverlay(isCovered ? historicalMap : undefined);
  const hasFullHeight = size.height - insets.top - insets.bottom >= MIN_FULL_LAYOUT_HEIGHT;
  const hasOpacityCard = Boolean(isCovered) && hasFullHeight && !card;
  const historicalCard =
    historicalMap &&
    viewport &&
    (isCovered ? (
      hasOpacityCard && <HistoricalMapCard historicalMap={historicalMap} />
    ) : (
      <CoverageHint historicalMap={historicalMap} onReturn={handle.fitTo} />
    ));
  const Surface = props.showsUser ? MapSurfaceWithUser : MapSurface;

  if (status !== 'ready' && status !== 'loading') {
    return (
      <View style={styles.unavailable} onLayout={handleLayout}>
        {props.fallback ?? <MapUnavailable insets={insets} isCompact={!hasFullHeight} />}
      </View>
    );
  }
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {status === 'ready' && viewport && (
        // A tap on a pin can put a list or a card under the finger.
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={recordTouch}>
          <Surface
            ref={mapRef}
            camera={viewport.camera}
            markers={markers}
            polylines={polylines}
            tileOverlay={props.tileOverlay ?? tileOverlay}
            isInteractive={isInteractive}
            bottomInset={insets.bottom + cardHeight}
            onCameraChange={handleCameraChange}
            onMarkerPress={props.onMarkerPress}
            onMapPress={props.onMapPress}
          />
        </View>
      )}
      <MapOverlays
        insets={insets}
        onCardHeightChange={setCardHeight}
        buttons={
          <>
            {hasHistoricalLayer && <HistoricalMapButton hasOpacityControl={!hasOpacityCard} />}
            {props.controls}
          </>
        }
        card={card || historicalCard}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  unavailable: { flex: 1 },
}));
