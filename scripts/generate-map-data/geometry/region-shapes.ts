import { getBoundsPaths, type Paths64 } from 'clipper2-ts';
import { Delaunay } from 'd3-delaunay';
import groupBy from 'lodash/groupBy';

import type { Coordinates } from '@/shared/lib/geo';

import {
  getLonScale,
  intersectPaths,
  toCoordinates,
  toPoint,
  unitePaths,
} from './paths';
import type { Shape } from './tiles';

export interface RegionPoint extends Coordinates {
  regionCode: string;
}

export interface RegionShape extends Shape {
  regionCode: string;
}

export function getCountryCode(regionCode: string): string {
  return regionCode.slice(0, 2);
}

export function groupByCountry<Item extends { regionCode: string }>(
  items: Item[]
): Record<string, Item[]> {
  return groupBy(items, ({ regionCode }) => getCountryCode(regionCode));
}

/** Each item is listed under its region code and under its country code. */
export function groupByRegionAndCountry<Item extends { regionCode: string }>(
  items: Item[]
): Record<string, Item[]> {
  return {
    ...groupBy(items, 'regionCode'),
    ...groupByCountry(items),
  };
}

export function uniteByRegion(shapes: readonly RegionShape[]): RegionShape[] {
  return Object.entries(groupBy(shapes, 'regionCode'))
    .map(([regionCode, group]) => ({
      regionCode,
      paths: unitePaths(group.flatMap(({ paths }) => paths)),
    }))
    .filter(({ paths }) => paths.length > 0);
}

/** Gives each part of `paths` to the region of the nearest seed. */
export function partitionByNearest(
  paths: Paths64,
  seeds: readonly RegionPoint[]
): RegionShape[] {
  if (seeds.every(({ regionCode }) => regionCode === seeds[0].regionCode))
    return [{ regionCode: seeds[0].regionCode, paths }];

  const { left, top, right, bottom } = getBoundsPaths(paths);
  const origin = toCoordinates({
    x: (left + right) / 2,
    y: (top + bottom) / 2,
  });
  const extent = toCoordinates({ x: right - left + 1, y: bottom - top + 1 });
  const lonScale = getLonScale(origin.lat);
  const voronoi = Delaunay.from(
    seeds,
    ({ lon }) => (((lon - origin.lon + 540) % 360) - 180) * lonScale,
    ({ lat }) => lat - origin.lat
  ).voronoi([
    -extent.lon * lonScale,
    -extent.lat,
    extent.lon * lonScale,
    extent.lat,
  ]);

  const cells = [...voronoi.cellPolygons()].map((cell) => ({
    regionCode: seeds[cell.index].regionCode,
    paths: [
      cell.map(([x, y]) =>
        toPoint({ lat: origin.lat + y, lon: origin.lon + x / lonScale })
      ),
    ],
  }));
  return uniteByRegion(cells)
    .map((cell) => ({ ...cell, paths: intersectPaths(paths, cell.paths) }))
    .filter((shape) => shape.paths.length > 0);
}

export function listVertices({
  regionCode,
  paths,
}: RegionShape): RegionPoint[] {
  return paths
    .flat()
    .map(toCoordinates)
    .map(({ lat, lon }) => ({ lat, lon, regionCode }));
}
