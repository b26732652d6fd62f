import type { ComponentType, ReactNode, Ref } from 'react';

import type { Bounds, Coordinates, ViewInsets } from '../lib/geo';

export interface MapArea {
  /** An ISO 3166-2 region code or an ISO 3166-1 country code. */
  code: string;
  color: string;
  /** A light tint, for an area that has others drawn over it. */
  isFaint?: boolean;
}

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Centered on the coordinates. */
  content: ReactNode;
  onPress(): void;
}

export interface MapViewport {
  /** The whole view, the part under `insets` included. */
  bounds: Bounds;
  /** Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapHandle {
  fitBounds(bounds: Bounds): void;
}

/** A draggable pin with a circle around it. Tapping the map also moves it. */
export interface MapPin extends Coordinates {
  radiusM: number;
  accessibilityLabel: string;
  onMove(coordinates: Coordinates): void;
}

export interface InteractiveMapProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialBounds: Bounds;
  /** Points covered by other views. Bounds are fitted into the remaining area, with a margin. */
  insets?: { top: number; bottom: number };
  /** Keep the array's identity stable. */
  areas?: readonly MapArea[];
  markers?: readonly MapMarker[];
  pin?: MapPin;
  /** Fires after layout and when a movement ends. */
  onViewportChange?(viewport: MapViewport): void;
}

export interface StaticMapProps {
  width: number;
  height: number;
  bounds: Bounds;
  /** `bounds` is fitted inside these; the map still fills the whole view. */
  insets?: ViewInsets;
  area: MapArea;
  /** Position of the red dot. */
  dot: Coordinates;
}

export interface MapRenderer {
  /** Fills its parent; supports pan and zoom. */
  InteractiveMap: ComponentType<InteractiveMapProps>;
  /** A faint, non-interactive map for a trip card. */
  StaticMap: ComponentType<StaticMapProps>;
}
