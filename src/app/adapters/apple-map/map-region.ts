import type { LatLng, Region } from 'react-native-maps';

import {
  getVisibleBounds,
  projectPoint,
  unprojectPoint,
  type Camera,
  type Coordinates,
  type ViewInsets,
  type ViewSize,
} from '@/shared/lib/geo';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

/** MapKit's region is the part of the view inside its layout margins, which `mapPadding` sets. */
export function toRegion(
  camera: Camera,
  { width, height }: ViewSize,
  { top = 0, bottom = 0 }: ViewInsets = {}
): Region {
  const center = {
    ...camera,
    y: camera.y + ((top - bottom) / 2) * camera.resolution,
  };
  const bounds = getVisibleBounds(center, {
    width,
    height: Math.max(height - top - bottom, 1),
  });
  return {
    ...toLatLng(unprojectPoint(center)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function toCamera(
  region: Region,
  { width }: ViewSize,
  { top = 0, bottom = 0 }: ViewInsets = {}
): Camera {
  const { x, y } = projectPoint(toCoordinates(region));
  const resolution = region.longitudeDelta / 360 / width;
  return { x, y: y - ((top - bottom) / 2) * resolution, resolution };
}
