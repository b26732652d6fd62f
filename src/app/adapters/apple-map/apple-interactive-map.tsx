import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type MapView from 'react-native-maps';

import {
  fitCameraWithMargin,
  useViewportListener,
  type MeasuredMapProps,
} from '@/features/render-svg-map';

import { ApplePin } from './apple-pin';
import { AreaPolygons } from './area-polygons';
import { LabeledMarker } from './labeled-marker';
import { toCamera, toCoordinates, toLatLng, toRegion } from './map-region';
import type { NativeMaps } from './types';

export function AppleInteractiveMap({
  maps,
  ref,
  size,
  initialBounds,
  insets,
  areas,
  markers,
  pin,
  onViewportChange,
}: MeasuredMapProps & { maps: NativeMaps }) {
  const { default: NativeMapView } = maps;
  const mapRef = useRef<MapView>(null);
  // MapKit reports no region before it renders, so the first viewport is computed.
  const [idleCamera, setIdleCamera] = useState(() =>
    fitCameraWithMargin(initialBounds, size, insets)
  );
  const [initialRegion] = useState(() => toRegion(idleCamera, size, insets));
  useViewportListener(idleCamera, size, onViewportChange);

  useImperativeHandle(ref, () => ({
    // `fitToCoordinates` would take the long way around for bounds across the antimeridian.
    fitBounds: (bounds) =>
      mapRef.current?.animateToRegion(
        toRegion(fitCameraWithMargin(bounds, size, insets), size, insets)
      ),
  }));

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Also keeps Apple's logo and legal link uncovered.
      mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...insets }}
      mapType={pin ? 'standard' : 'mutedStandard'}
      userInterfaceStyle="light"
      showsPointsOfInterests={pin !== undefined}
      showsScale
      pitchEnabled={false}
      rotateEnabled={false}
      onRegionChangeComplete={(region) => {
        // The library reports an undefined span as 0.
        if (region.longitudeDelta > 0)
          setIdleCamera(toCamera(region, size, insets));
      }}
      onPress={({ nativeEvent }) =>
        pin?.onMove(toCoordinates(nativeEvent.coordinate))
      }
    >
      {areas && (
        <AreaPolygons
          maps={maps}
          areas={areas}
          camera={idleCamera}
          size={size}
        />
      )}
      {markers?.map((marker) => (
        <LabeledMarker
          key={marker.id}
          maps={maps}
          coordinate={toLatLng(marker)}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => marker.onPress()}
        >
          {marker.content}
        </LabeledMarker>
      ))}
      {pin && <ApplePin maps={maps} pin={pin} />}
    </NativeMapView>
  );
}
