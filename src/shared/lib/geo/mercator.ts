import { normalizeBounds, wrapLongitude } from './bounds';
import type { Bounds, Coordinates } from './coordinates';
import { RADIANS_PER_DEGREE } from './distance';

/** Web Mercator units: the world is 1 wide, `x` grows eastward from 180° W and `y` southward from 85° N. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The center of a view. `x` may leave [0, 1), because the world repeats horizontally. */
export interface Camera extends WorldPoint {
  /** World units per screen point. */
  resolution: number;
}

/** Screen points. */
export interface ViewSize {
  width: number;
  height: number;
}

export type ViewInsets = Partial<
  Record<'top' | 'right' | 'bottom' | 'left', number>
>;

export const MAX_MAP_ZOOM = 17;
const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511;

export function getResolution(zoom: number): number {
  return 1 / (TILE_SIZE * 2 ** zoom);
}

export function getZoom({ resolution }: Camera): number {
  return -Math.log2(resolution * TILE_SIZE);
}

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  if (lat > MAX_LATITUDE) return 0;
  if (lat < -MAX_LATITUDE) return 1;
  return 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function projectPoint({ lat, lon }: Coordinates): WorldPoint {
  return { x: projectLongitude(lon), y: projectLatitude(lat) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

/** Centers `bounds` in the part of the view inside `insets`, at no more than `MAX_MAP_ZOOM`. */
export function fitCamera(
  bounds: Bounds,
  size: ViewSize,
  { top = 0, right = 0, bottom = 0, left = 0 }: ViewInsets = {}
): Camera {
  const min = projectPoint({ lat: bounds.north, lon: bounds.west });
  const max = projectPoint({ lat: bounds.south, lon: bounds.east });
  const resolution = Math.max(
    (max.x - min.x) / Math.max(size.width - left - right, 1),
    (max.y - min.y) / Math.max(size.height - top - bottom, 1),
    getResolution(MAX_MAP_ZOOM)
  );
  return {
    x: (min.x + max.x + (right - left) * resolution) / 2,
    y: (min.y + max.y + (bottom - top) * resolution) / 2,
    resolution,
  };
}

export function getVisibleBounds(
  { x, y, resolution }: Camera,
  size: ViewSize
): Bounds {
  const width = size.width * resolution;
  const height = size.height * resolution;
  const northWest = unprojectPoint({ x: x - width / 2, y: y - height / 2 });
  return normalizeBounds({
    west: northWest.lon,
    // The projection puts everything beyond `MAX_LATITUDE` on the edge of the world.
    south:
      y + height / 2 >= 1 ? -90 : unprojectPoint({ x, y: y + height / 2 }).lat,
    east: northWest.lon + width * 360,
    north: y - height / 2 <= 0 ? 90 : northWest.lat,
  });
}
