import type { ComponentType, Ref } from 'react';

import type { Camera, Coordinate } from '@/types/geo';
import type { Language } from '@/types/language';

export interface MapMarker extends Coordinate {
  id: string;
  /** A PNG at three pixels per point, anchored at its centre: a bundled asset or a data URI. */
  image: number | { uri: string };
  accessibilityLabel: string;
  zIndex?: number;
}

export interface MapPolyline {
  id: string;
  points: Coordinate[];
  color: string;
  outlineColor: string;
  isDashed?: boolean;
}

export interface MapTileOverlay {
  /** Absolute URL with {z}, {x} and {y}. */
  urlTemplate: string;
  minZoom: number;
  maxZoom: number;
}

export interface MapHandle {
  moveCamera(camera: Camera, isAnimated: boolean): void;
}

/** The view fills its parent. It never rotates or tilts, so a camera and a size define its bounds. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  markers: MapMarker[];
  polylines: MapPolyline[];
  tileOverlay: MapTileOverlay | null;
  isDark: boolean;
  isInteractive: boolean;
  /** Points at the bottom edge that other views cover. The provider's logo stays above them. */
  bottomInset: number;
  /** Called when a camera movement ends. */
  onCameraChange?(camera: Camera, isGesture: boolean): void;
  onMarkerPress?(markerId: string): void;
  onMapPress?(coordinate: Coordinate): void;
}

export interface MapAdapter {
  /** Contacts the map provider, so it requires consent. Await it before the first View mounts. */
  initialize(language: Language): Promise<'ready' | 'missing-key'>;
  View: ComponentType<MapViewProps>;
}
