import type { OutlineDetail, Polygon } from '@/entities/region/index.domain';
import {
  getResolution,
  getZoom,
  projectLatitude,
  projectLongitude,
  type Camera,
  type ViewSize,
} from '@/shared/lib/geo';

import {
  clipRing,
  hasIntersection,
  type FlatRing,
  type Rectangle,
} from './clip-ring';

/**
 * Paths use integer units of a quarter point at the nearest whole zoom level, measured from the
 * corner of the view. Small numbers survive the 32-bit floats of the SVG renderers at any zoom.
 */
const UNITS_PER_POINT = 4;
const MIN_SEGMENT_UNITS = UNITS_PER_POINT;
/** A larger polygon is clipped for each view. A smaller one is drawn whole, from the cache. */
const MAX_CACHED_UNITS = 1024 * UNITS_PER_POINT;
/** Points. Keeps the strokes of clipped edges out of view. */
const CLIP_MARGIN = 4;

interface RingPath {
  startX: number;
  startY: number;
  /** Relative commands, which stay valid while the view pans. */
  commands: string;
}

interface ProjectedPolygon extends Rectangle {
  rings?: FlatRing[];
  pathsByLevel: Partial<Record<number, RingPath[]>>;
}

const projectedPolygons = new WeakMap<Polygon, ProjectedPolygon>();

function projectPolygon(polygon: Polygon): ProjectedPolygon {
  let projected = projectedPolygons.get(polygon);
  if (!projected) {
    const { west, south, east, north } = polygon.bounds;
    projected = {
      minX: projectLongitude(west),
      minY: projectLatitude(north),
      maxX: projectLongitude(east),
      maxY: projectLatitude(south),
      pathsByLevel: {},
    };
    projectedPolygons.set(polygon, projected);
  }
  return projected;
}

function projectRing(ring: FlatRing): FlatRing {
  const { length } = ring;
  const projected = new Float64Array(length);
  for (let index = 0; index < length; index += 2) {
    projected[index] = projectLongitude(ring[index]);
    projected[index + 1] = projectLatitude(ring[index + 1]);
  }
  return projected;
}

/** Drops segments shorter than a point; returns nothing for a ring that collapses. */
function encodeRing(ring: FlatRing, unitsPerWorld: number): RingPath[] {
  const startX = Math.round(ring[0] * unitsPerWorld);
  const startY = Math.round(ring[1] * unitsPerWorld);
  const deltas: number[] = [];
  for (let index = 2, x = startX, y = startY; index < ring.length; index += 2) {
    const deltaX = Math.round(ring[index] * unitsPerWorld) - x;
    const deltaY = Math.round(ring[index + 1] * unitsPerWorld) - y;
    if (
      deltaX * deltaX + deltaY * deltaY <
      MIN_SEGMENT_UNITS * MIN_SEGMENT_UNITS
    )
      continue;
    deltas.push(deltaX, deltaY);
    x += deltaX;
    y += deltaY;
  }
  return deltas.length < 4
    ? []
    : [{ startX, startY, commands: `l${deltas.join(' ')}z` }];
}

export function selectDetail(zoom: number): OutlineDetail {
  if (zoom < 3.5) return 'low';
  return zoom < 6.5 ? 'medium' : 'high';
}

/** Converts polygons to SVG path data for one view. */
export function createPathBuilder(camera: Camera, size: ViewSize) {
  const level = Math.round(getZoom(camera));
  const unitsPerWorld = UNITS_PER_POINT / getResolution(level);
  const left = camera.x - (size.width / 2) * camera.resolution;
  const top = camera.y - (size.height / 2) * camera.resolution;
  const right = 2 * camera.x - left;
  const margin = CLIP_MARGIN * camera.resolution;

  // The view as seen from each copy of the world that it overlaps.
  const views: Rectangle[] = [];
  for (let copy = Math.floor(left); copy < right; copy++) {
    views.push({
      minX: left - copy - margin,
      minY: top - margin,
      maxX: right - copy + margin,
      maxY: 2 * camera.y - top + margin,
    });
  }

  function getRingPaths(polygon: Polygon, view: Rectangle): RingPath[] {
    const projected = projectPolygon(polygon);
    if (!hasIntersection(projected, view)) return [];
    const { minX, minY, maxX, maxY } = projected;
    const rings = (projected.rings ??= polygon.rings.map(projectRing));
    if (Math.max(maxX - minX, maxY - minY) * unitsPerWorld > MAX_CACHED_UNITS)
      return rings.flatMap((ring) =>
        encodeRing(clipRing(ring, view), unitsPerWorld)
      );
    return (projected.pathsByLevel[level] ??= rings.flatMap((ring) =>
      encodeRing(ring, unitsPerWorld)
    ));
  }

  return {
    unitsPerPoint: unitsPerWorld * camera.resolution,

    isPolygonVisible: (polygon: Polygon) =>
      views.some((view) => hasIntersection(projectPolygon(polygon), view)),

    buildPolygonPath(polygons: readonly Polygon[]): string {
      const originY = Math.round(top * unitsPerWorld);
      let path = '';
      for (const view of views) {
        const originX = Math.round((view.minX + margin) * unitsPerWorld);
        for (const polygon of polygons) {
          for (const ring of getRingPaths(polygon, view))
            path += `M${ring.startX - originX} ${ring.startY - originY}${ring.commands}`;
        }
      }
      return path;
    },

    /** Lines fixed to the ground, about `spacing` points apart. */
    buildGridPath(spacing: number): string {
      const step = spacing * UNITS_PER_POINT;
      const length = Math.ceil(
        Math.max(size.width, size.height) * camera.resolution * unitsPerWorld
      );
      const startX = -Math.round(left * unitsPerWorld) % step;
      const startY = -Math.round(top * unitsPerWorld) % step;
      let path = '';
      for (let offset = 0; offset < length + step; offset += step)
        path += `M${startX + offset} 0v${length}M0 ${startY + offset}h${length}`;
      return path;
    },
  };
}
