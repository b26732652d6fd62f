import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@/shared/lib/geo';

import { POSITION_UNITS_PER_DEGREE } from './map-data';
import {
  SITE_LAT,
  SITE_LON,
  SITE_POPULATION,
  SITE_SPLIT_AXIS,
  SITE_STRIDE,
  type SiteTable,
} from './site-table';

/** Lengths are integers in this unit, because an interpreter boxes every other number. */
const UNITS_PER_KM = 100;
const EARTH_RADIUS = EARTH_RADIUS_KM * UNITS_PER_KM;
/** Truncating two vectors changes their distance by less than this. */
const ROUNDING_ERROR = 4;
/** Keeps a village from winning right next to the center of a large city. */
const DISTANCE_OFFSET = 1 * UNITS_PER_KM;
const POPULATION_OFFSET = 1000;
const MILLION_CITY_RADIUS_KM = 12;
const RADIUS_EXPONENT = 0.4;
const OUTSKIRTS_EXPONENT = 0.3;

const { cos, max, sin, sqrt } = Math;

/** Earth-centered coordinates, in which the antimeridian and the poles are not special. */
export type Vector = [x: number, y: number, z: number];

/** A node of a k-d tree. At any position, the site with the least cost wins. */
export interface Site<Value> {
  value: Value;
  x: number;
  y: number;
  z: number;
  radius: number;
  /** The distance beyond `radius` that costs as much as `radius` does within. */
  outskirts: number;
  splitAxis: number;
  lower: Site<Value> | null;
  upper: Site<Value> | null;
  /** The greatest values in the subtree. */
  maxRadius: number;
  maxOutskirts: number;
}

export function toVector(lat: number, lon: number): Vector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  const parallelRadius = EARTH_RADIUS * cos(latRadians);
  return [
    (parallelRadius * cos(lonRadians)) | 0,
    (parallelRadius * sin(lonRadians)) | 0,
    (EARTH_RADIUS * sin(latRadians)) | 0,
  ];
}

export function estimateCityRadiusKm(population: number): number {
  return (
    MILLION_CITY_RADIUS_KM *
    ((population + POPULATION_OFFSET) / 1e6) ** RADIUS_EXPONENT
  );
}

/**
 * Zero at the radius of the site, and steeper beyond it, so that a large city wins its suburbs but
 * not the countryside. Among sites of equal population, the nearest has the least cost.
 */
function getCost(distance: number, radius: number, outskirts: number): number {
  const excess = distance + DISTANCE_OFFSET - radius;
  return excess / (excess < 0 ? radius : outskirts);
}

/** In `table`, which must not be empty, the root of a range of sites is its middle one. */
export function buildSiteTree<Value>(
  table: SiteTable,
  getValue: (siteIndex: number) => Value
): Site<Value> {
  function buildRange(start: number, end: number): Site<Value> {
    const middle = (start + end) >> 1;
    const row = middle * SITE_STRIDE;
    const vector = toVector(
      table[row + SITE_LAT] / POSITION_UNITS_PER_DEGREE,
      table[row + SITE_LON] / POSITION_UNITS_PER_DEGREE
    );
    const radius =
      (estimateCityRadiusKm(table[row + SITE_POPULATION]) * UNITS_PER_KM) | 0;
    const lower = start < middle ? buildRange(start, middle) : null;
    const upper = middle + 1 < end ? buildRange(middle + 1, end) : null;
    const outskirts =
      ((radius / UNITS_PER_KM) ** OUTSKIRTS_EXPONENT * UNITS_PER_KM) | 0;
    return {
      value: getValue(middle),
      x: vector[0],
      y: vector[1],
      z: vector[2],
      radius,
      outskirts,
      splitAxis: table[row + SITE_SPLIT_AXIS],
      lower,
      upper,
      maxRadius: max(radius, lower?.maxRadius ?? 0, upper?.maxRadius ?? 0),
      maxOutskirts: max(
        outskirts,
        lower?.maxOutskirts ?? 0,
        upper?.maxOutskirts ?? 0
      ),
    };
  }

  return buildRange(0, table.length / SITE_STRIDE);
}

/** Returns all sites that may win somewhere within `marginKm` of `center`. */
export function findCandidateSites<Value>(
  root: Site<Value>,
  center: Vector,
  marginKm: number
): Site<Value>[] {
  const x = center[0];
  const y = center[1];
  const z = center[2];
  const margin = ((marginKm * UNITS_PER_KM) | 0) + ROUNDING_ERROR;
  const sites: Site<Value>[] = [];
  const minCosts: number[] = [];
  let costLimit = Infinity;

  /** The gaps are the distances along each axis from `center` to the box of the subtree. */
  function visitSubtree(
    site: Site<Value>,
    gapX: number,
    gapY: number,
    gapZ: number
  ): void {
    const { splitAxis } = site;
    const planeOffset =
      splitAxis === 0 ? x - site.x : splitAxis === 1 ? y - site.y : z - site.z;
    const near = planeOffset < 0 ? site.lower : site.upper;
    const far = planeOffset < 0 ? site.upper : site.lower;
    if (near !== null) visitSubtree(near, gapX, gapY, gapZ);

    if (far !== null) {
      if (splitAxis === 0) gapX = planeOffset;
      else if (splitAxis === 1) gapY = planeOffset;
      else gapZ = planeOffset;
      const gap = (sqrt(gapX * gapX + gapY * gapY + gapZ * gapZ) | 0) - margin;
      if (
        gap > 0 &&
        getCost(gap, site.maxRadius, site.maxOutskirts) > costLimit
      )
        return;
    }

    const dx = x - site.x;
    const dy = y - site.y;
    const dz = z - site.z;
    const distance = sqrt(dx * dx + dy * dy + dz * dz) | 0;
    const { radius, outskirts } = site;
    const minDistance = distance > margin ? distance - margin : 0;
    const minCost = getCost(minDistance, radius, outskirts);
    if (minCost <= costLimit) {
      sites.push(site);
      minCosts.push(minCost);
      const maxCost = getCost(distance + margin, radius, outskirts);
      if (maxCost < costLimit) costLimit = maxCost;
    }
    if (far !== null) visitSubtree(far, gapX, gapY, gapZ);
  }

  visitSubtree(root, 0, 0, 0);
  return sites.length === 1
    ? sites
    : sites.filter((_, index) => minCosts[index] <= costLimit);
}

/** The result does not depend on the order of `sites`. */
export function selectSite<Value>(
  sites: readonly Site<Value>[],
  position: Vector
): Site<Value> {
  let bestSite = sites[0];
  let bestCost = Infinity;
  for (let index = 0; index < sites.length; index++) {
    const site = sites[index];
    const dx = position[0] - site.x;
    const dy = position[1] - site.y;
    const dz = position[2] - site.z;
    const distance = sqrt(dx * dx + dy * dy + dz * dz) | 0;
    const cost = getCost(distance, site.radius, site.outskirts);
    if (cost < bestCost || (cost === bestCost && site.value < bestSite.value)) {
      bestCost = cost;
      bestSite = site;
    }
  }
  return bestSite;
}
