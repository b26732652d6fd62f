import { useEffect, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type {
  default as MapView,
  MapViewProps,
  Region,
} from 'react-native-maps';

import type { NativeMaps } from '@/app/adapters/apple-map/types';

type MapMethods = Pick<MapView, 'animateToRegion' | 'takeSnapshot'>;

/** MapKit raises an exception for a region that is out of range. */
function validateRegion(region: Region | undefined): void {
  const isValid =
    region &&
    Math.abs(region.latitude) <= 90 &&
    Math.abs(region.longitude) <= 180 &&
    region.latitudeDelta > 0 &&
    region.latitudeDelta <= 180 &&
    region.longitudeDelta > 0 &&
    region.longitudeDelta <= 360;
  if (!isValid) throw new Error(`Invalid region: ${JSON.stringify(region)}`);
}

/** react-native-maps as plain views that keep their props. */
export function createFakeMaps({ isOnline = true } = {}) {
  const calls = { snapshotCount: 0 };

  function FakeMapView({
    ref,
    onMapReady,
    ...props
  }: MapViewProps & { ref: Ref<MapMethods> }) {
    validateRegion(props.initialRegion);
    useImperativeHandle(ref, () => ({
      animateToRegion(region) {
        validateRegion(region);
        props.onRegionChangeComplete?.(region, {});
      },
      async takeSnapshot({ region }) {
        validateRegion(region);
        calls.snapshotCount++;
        if (!isOnline) throw new Error('snapshotterError');
        return 'AAAA';
      },
    }));
    useEffect(() => onMapReady?.(), [onMapReady]);
    return <View {...props} testID="native-map" />;
  }

  const maps = {
    default: FakeMapView,
    Callout: View,
    Circle: View,
    Marker: View,
    Polygon: View,
  };
  return { maps: maps as unknown as NativeMaps, calls };
}
