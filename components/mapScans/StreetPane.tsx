import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { CityMap, type CityMapHandle } from '@/components/map/CityMap';
import { getStopImage } from '@/hooks/map/markerImages';
import { useMapStatus } from '@/hooks/map/useMapStatus';
import type { Camera, Coordinate } from '@/types/geo';
import type { MapScanPoint } from '@/types/mapScans';

import { AlignmentPane } from './AlignmentPane';

export interface StreetPaneHandle {
  /** The position under the cross, or null while no map is shown. */
  getCenter(): Coordinate | null;
  centerOn(position: Coordinate): void;
}

interface StreetPaneProps {
  ref: Ref<StreetPaneHandle>;
  points: MapScanPoint[];
}

/** Today's map under a cross. Dragging or a tap moves a spot to the cross. */
export function StreetPane({ ref, points }: StreetPaneProps) {
  const { t } = useTranslation();
  const { status } = useMapStatus();
  const mapRef = useRef<CityMapHandle>(null);
  const cameraRef = useRef<Camera>(null);
  const centerOn = ({ lat, lon }: Coordinate) => mapRef.current?.centerOn({ lat, lon });

  useImperativeHandle(ref, () => ({
    centerOn,
    getCenter: () => (status === 'ready' ? (cameraRef.current?.center ?? null) : null),
  }));

  function changeZoom(step: number): void {
    const camera = cameraRef.current;
    if (camera) mapRef.current?.centerOn(camera.center, camera.zoom + step);
  }

  const markers = points.map(({ id, lat, lon }, index) => ({
    id,
    lat,
    lon,
    image: getStopImage(index + 1),
    accessibilityLabel: t('mapScans.point', { number: index + 1 }),
  }));
  const map = (
    <CityMap
      ref={mapRef}
      markers={markers}
      onMapPress={centerOn}
      onViewportChange={({ camera }) => (cameraRef.current = camera)}
    />
  );

  // The cross and the zoom buttons would cover the explanation of a missing map.
  if (status !== 'ready' && status !== 'loading') return map;
  return (
    <AlignmentPane name={t('mapScans.align.today')} onZoom={changeZoom}>
      {map}
    </AlignmentPane>
  );
}
