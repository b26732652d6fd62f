import {
  fitCamera,
  getResolution,
  getVisibleBounds,
  getZoom,
  MAX_MAP_ZOOM,
  type Bounds,
  type Camera,
  type ViewInsets,
  type ViewSize,
  type WorldPoint,
  EARTH_RADIUS_KM,
} from '@/shared/lib/geo';
import type { MapViewport } from '@/shared/ports';

const MIN_RESOLUTION = getResolution(MAX_MAP_ZOOM);
const EQUATOR_LENGTH_M = 2 * Math.PI * EARTH_RADIUS_KM * 1000;
/** Keeps a marker on the edge of fitted bounds in view. */
const FIT_MARGIN = 44;

/** Zooming out stops when the world is as wide as the view. */
function clampResolution(resolution: number, size: ViewSize): number {
  'worklet';
  return Math.min(Math.max(resolution, MIN_RESOLUTION), 1 / size.width);
}

function clampCamera(camera: Camera, size: ViewSize): Camera {
  'worklet';
  const resolution = clampResolution(camera.resolution, size);
  const minY = Math.min((size.height * resolution) / 4, 0.45);
  return {
    x: camera.x,
    y: Math.min(Math.max(camera.y, minY), 1 - minY),
    resolution,
  };
}

/** Moves the map by `deltaX` and `deltaY` screen points. */
export function panCamera(
  { x, y, resolution }: Camera,
  size: ViewSize,
  deltaX: number,
  deltaY: number
): Camera {
  'worklet';
  return clampCamera(
    { x: x - deltaX * resolution, y: y - deltaY * resolution, resolution },
    size
  );
}

export function toWorldPoint(
  camera: Camera,
  size: ViewSize,
  screenX: number,
  screenY: number
): WorldPoint {
  'worklet';
  return {
    x: camera.x + (screenX - size.width / 2) * camera.resolution,
    y: camera.y + (screenY - size.height / 2) * camera.resolution,
  };
}

/** The position of the copy of `point` that is nearest to the center of the view. */
export function toScreenPoint(
  camera: Camera,
  size: ViewSize,
  point: WorldPoint
) {
  'worklet';
  const deltaX = point.x - camera.x;
  return {
    x: size.width / 2 + (deltaX - Math.round(deltaX)) / camera.resolution,
    y: size.height / 2 + (point.y - camera.y) / camera.resolution,
  };
}

/** Magnifies by `scale`, keeping the place at `focalX`, `focalY` where it is on screen. */
export function zoomCamera(
  camera: Camera,
  size: ViewSize,
  scale: number,
  focalX: number,
  focalY: number
): Camera {
  'worklet';
  const { x, y } = toWorldPoint(camera, size, focalX, focalY);
  return panCamera(
    { x, y, resolution: clampResolution(camera.resolution / scale, size) },
    size,
    focalX - size.width / 2,
    focalY - size.height / 2
  );
}

/** The transform that makes a view drawn for `source` appear as seen by `target`. */
export function getCameraTransform(source: Camera, target: Camera) {
  'worklet';
  return [
    { translateX: (source.x - target.x) / target.resolution },
    { translateY: (source.y - target.y) / target.resolution },
    { scale: source.resolution / target.resolution },
  ];
}

export function getMetersPerWorldUnit({ y }: WorldPoint): number {
  'worklet';
  return EQUATOR_LENGTH_M / Math.cosh(Math.PI * (1 - 2 * y));
}

export function fitCameraWithMargin(
  bounds: Bounds,
  size: ViewSize,
  { top = 0, bottom = 0 }: ViewInsets = {}
): Camera {
  const margin = Math.min(FIT_MARGIN, (size.height - top - bottom) / 10);
  return clampCamera(
    fitCamera(bounds, size, {
      top: top + margin,
      right: margin,
      bottom: bottom + margin,
      left: margin,
    }),
    size
  );
}

export function getViewport(camera: Camera, size: ViewSize): MapViewport {
  return { bounds: getVisibleBounds(camera, size), zoom: getZoom(camera) };
}
