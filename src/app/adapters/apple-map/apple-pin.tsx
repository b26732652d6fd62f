import { useState } from 'react';
import type { LatLng } from 'react-native-maps';

import { PIN_CIRCLE, PinIcon } from '@/features/render-svg-map';
import type { MapPin } from '@/shared/ports';

import { LabeledMarker } from './labeled-marker';
import { toCoordinates, toLatLng } from './map-region';
import type { NativeMaps } from './types';

export function ApplePin({ maps, pin }: { maps: NativeMaps; pin: MapPin }) {
  const [dragPosition, setDragPosition] = useState<LatLng | null>(null);
  return (
    <>
      <maps.Circle
        center={dragPosition ?? toLatLng(pin)}
        radius={pin.radiusM}
        {...PIN_CIRCLE}
      />
      <LabeledMarker
        maps={maps}
        draggable
        coordinate={toLatLng(pin)}
        accessibilityLabel={pin.accessibilityLabel}
        onDrag={({ nativeEvent }) => setDragPosition(nativeEvent.coordinate)}
        onDragEnd={({ nativeEvent }) => {
          setDragPosition(null);
          pin.onMove(toCoordinates(nativeEvent.coordinate));
        }}
      >
        <PinIcon />
      </LabeledMarker>
    </>
  );
}
