import { area } from 'clipper2-ts';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';

import { groupIntoPolygons } from '../geometry/paths';
import { createPointIndex } from '../geometry/point-index';
import {
  getCountryCode,
  listVertices,
  partitionByNearest,
  type RegionPoint,
  type RegionShape,
} from '../geometry/region-shapes';
import { createTileIndex } from '../geometry/tiles';
import type { Subdivisions } from './subdivisions';

/** A point that is farther from its region's polygon is not explained by an imprecise border. */
export const MAX_BORDER_ERROR_KM = 8;
const MAX_COAST_ERROR_KM = 2;
/** Fewer distant points than this are taken for errors in their coordinates. */
const MIN_DISTANT_POINT_COUNT = 3;

function groupPointsByPolygon(land: RegionShape[], points: RegionPoint[]) {
  const polygons = land.map((shape, polygonIndex) => ({
    ...shape,
    polygonIndex,
  }));
  const landIndex = createTileIndex(polygons);
  const vertexIndex = createPointIndex(
    land.flatMap((shape, polygonIndex) =>
      listVertices(shape).map(({ lat, lon }) => ({ lat, lon, polygonIndex }))
    )
  );
  return groupBy(
    points,
    (point) =>
      (
        landIndex.listAt(point).at(0) ??
        vertexIndex.findNearest(point, 1, MAX_COAST_ERROR_KM).at(0)
      )?.polygonIndex
  );
}

/**
 * Reassigns or splits the polygons that the points within them contradict: islands in the wrong
 * region, units that no longer exist, and units from which a newer region was separated.
 */
export function repairLand(
  land: RegionShape[],
  points: RegionPoint[],
  subdivisions: Subdivisions
): RegionShape[] {
  const pointsByPolygon = groupPointsByPolygon(land, points);
  const pointIndices = mapValues(
    groupBy(points, (point) => getCountryCode(point.regionCode)),
    createPointIndex
  );
  const landByRegion = groupBy(land, 'regionCode');
  const vertexIndices = mapValues(landByRegion, (shapes) =>
    createPointIndex(shapes.flatMap(listVertices))
  );
  const mainlands = new Set(
    Object.values(landByRegion).map((shapes) =>
      maxBy(shapes, ({ paths }) => area(paths[0]))
    )
  );

  function isMissingFromLand(regionPoints: RegionPoint[]): boolean {
    const vertexIndex = vertexIndices[regionPoints[0].regionCode];
    if (!vertexIndex) return true;
    const distantPoints = regionPoints.filter(
      (point) =>
        vertexIndex.findNearest(point, 1, MAX_BORDER_ERROR_KM).length === 0
    );
    return distantPoints.length >= MIN_DISTANT_POINT_COUNT;
  }

  /** Returns no seeds for a polygon that needs no repair. */
  function selectSeeds(
    shape: RegionShape,
    polygonIndex: number
  ): RegionPoint[] {
    const countryCode = getCountryCode(shape.regionCode);
    const members = (pointsByPolygon[polygonIndex] ?? []).filter(
      (point) => getCountryCode(point.regionCode) === countryCode
    );
    if (shape.regionCode === countryCode && subdivisions.isDivided(countryCode))
      return members.length > 0
        ? members
        : pointIndices[countryCode].findNearest(listVertices(shape)[0]);

    const { [shape.regionCode]: ownPoints = [], ...otherPoints } = groupBy(
      members,
      'regionCode'
    );
    if (ownPoints.length === 0 && !mainlands.has(shape)) return members;
    const missingPoints = Object.values(otherPoints)
      .filter(isMissingFromLand)
      .flat();
    return missingPoints.length > 0 ? [...ownPoints, ...missingPoints] : [];
  }

  return land.flatMap((shape, polygonIndex) => {
    const seeds = selectSeeds(shape, polygonIndex);
    if (seeds.length === 0) return [shape];
    return partitionByNearest(shape.paths, seeds).flatMap(
      ({ regionCode, paths }) =>
        groupIntoPolygons(paths).map((polygon) => ({
          regionCode,
          paths: polygon,
        }))
    );
  });
}
