import {
  area,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  type Path64,
  type Paths64,
  type Point64,
  pointInPolygon,
  PointInPolygonResult,
  ramerDouglasPeuckerPaths,
  union,
} from 'clipper2-ts';
import type { Geometry, Position } from 'geojson';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';

import {
  type Coordinates,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/shared/lib/geo';

/** Clipper works on integers. Outer rings have a positive area and holes a negative one. */
export const UNITS_PER_DEGREE = 100_000;
export const UNITS_PER_KM = UNITS_PER_DEGREE / KM_PER_DEGREE;

export function toPoint({ lat, lon }: Coordinates): Point64 {
  return {
    x: Math.round(lon * UNITS_PER_DEGREE),
    y: Math.round(lat * UNITS_PER_DEGREE),
  };
}

export function toCoordinates({ x, y }: Point64): Coordinates {
  return { lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE };
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLonScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function toPath(ring: Position[], ringIndex: number): Path64 {
  const path = ring.slice(1).map(([lon, lat]) => toPoint({ lat, lon }));
  return area(path) > 0 === (ringIndex === 0) ? path : path.reverse();
}

/** Each polygon is an outer ring followed by its holes. */
export function toPolygons(geometry: Geometry): Paths64[] {
  if (geometry.type === 'Polygon') return [geometry.coordinates.map(toPath)];
  if (geometry.type === 'MultiPolygon')
    return geometry.coordinates.map((rings) => rings.map(toPath));
  throw new Error(`Expected a polygon, got geometry.type ${geometry.type}`);
}

export function containsPoint(paths: Paths64, point: Point64): boolean {
  const rings = paths.filter(
    (path) => pointInPolygon(point, path) !== PointInPolygonResult.IsOutside
  );
  return rings.length % 2 === 1;
}

export function groupIntoPolygons(paths: Paths64): Paths64[] {
  const [outerRings, holes] = partition(paths, (path) => area(path) > 0);
  const polygons = outerRings.map((ring) => [ring]);
  for (const hole of holes) {
    const parents = polygons.filter(([ring]) => containsPoint([ring], hole[0]));
    minBy(parents, ([ring]) => area(ring))?.push(hole);
  }
  return polygons;
}

export function unitePaths(paths: Paths64): Paths64 {
  return union(paths, FillRule.NonZero);
}

export function intersectPaths(subject: Paths64, clip: Paths64): Paths64 {
  return intersect(subject, clip, FillRule.NonZero);
}

export function subtractPaths(subject: Paths64, clip: Paths64): Paths64 {
  return difference(subject, clip, FillRule.NonZero);
}

/** A negative `distanceKm` shrinks. Distances are exact north to south and shorter east to west. */
export function offsetPaths(paths: Paths64, distanceKm: number): Paths64 {
  return inflatePaths(
    paths,
    distanceKm * UNITS_PER_KM,
    JoinType.Miter,
    EndType.Polygon,
    1.1
  );
}

export function simplifyPaths(paths: Paths64, toleranceKm: number): Paths64 {
  return ramerDouglasPeuckerPaths(paths, toleranceKm * UNITS_PER_KM).filter(
    (path) => path.length > 2
  );
}

/** Drops each polygon that is nowhere as wide as `minWidthKm`. */
export function removeSlivers(paths: Paths64, minWidthKm: number): Paths64 {
  return groupIntoPolygons(paths)
    .filter(
      (polygon) =>
        offsetPaths(simplifyPaths(polygon, minWidthKm / 8), -minWidthKm / 2)
          .length > 0
    )
    .flat();
}

/** Shrinks the polygon, in steps that grow, until it is about to vanish. */
export function findInteriorPoint(paths: Paths64, stepKm = 0.1): Coordinates {
  const core = offsetPaths(simplifyPaths(paths, stepKm / 4), -stepKm);
  return core.length > 0
    ? findInteriorPoint(core, stepKm * 1.5)
    : toCoordinates(paths[0][0]);
}
