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

const DISTANCE_OFFSET_KM = 1;
const POPULATION_OFFSET = 500;
const POPULATION_EXPONENT = 0.35;

/** A node holds x, y and z, followed by these fields. */
const COST_PER_KM = 3;
const SUBTREE_MIN_COST_PER_KM = 4;
const SPLIT_AXIS = 5;
const NODE_STRIDE = 6;

const { cos, min, sin, sqrt } = Math;

/** Earth-centered kilometers, in which the antimeridian and the poles are not special. */
export type Vector = [x: number, y: number, z: number];

/** A k-d tree in which the root of a range of nodes is its middle node. The site with the least cost wins. */
export type SiteTree = Float32Array;

export function toVector(lat: number, lon: number): Vector {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  const parallelRadius = EARTH_RADIUS_KM * cos(latRadians);
  return [
    parallelRadius * cos(lonRadians),
    parallelRadius * sin(lonRadians),
    EARTH_RADIUS_KM * sin(latRadians),
  ];
}

function getCostPerKm(population: number): number {
  return (population + POPULATION_OFFSET) ** -POPULATION_EXPONENT;
}

/** A larger city reaches farther. Among sites of equal population, the nearest has the least cost. */
export function getSiteCost(distanceKm: number, population: number): number {
  return (distanceKm + DISTANCE_OFFSET_KM) * getCostPerKm(population);
}

export function buildSiteTree(table: SiteTable): SiteTree {
  const siteCount = table.length / SITE_STRIDE;
  const tree = new Float32Array(siteCount * NODE_STRIDE);

  function buildRange(start: number, end: number): number {
    const siteIndex = (start + end) >> 1;
    const row = siteIndex * SITE_STRIDE;
    const node = siteIndex * NODE_STRIDE;
    const vector = toVector(
      table[row + SITE_LAT] / POSITION_UNITS_PER_DEGREE,
      table[row + SITE_LON] / POSITION_UNITS_PER_DEGREE
    );
    tree[node] = vector[0];
    tree[node + 1] = vector[1];
    tree[node + 2] = vector[2];
    tree[node + COST_PER_KM] = getCostPerKm(table[row + SITE_POPULATION]);
    tree[node + SPLIT_AXIS] = table[row + SITE_SPLIT_AXIS];
    return (tree[node + SUBTREE_MIN_COST_PER_KM] = min(
      tree[node + COST_PER_KM],
      start < siteIndex ? buildRange(start, siteIndex) : Infinity,
      siteIndex + 1 < end ? buildRange(siteIndex + 1, end) : Infinity
    ));
  }

  if (siteCount > 0) buildRange(0, siteCount);
  return tree;
}

/** Returns the indices of all sites that may win somewhere within `radiusKm` of `center`. */
export function findCandidateSites(
  tree: SiteTree,
  center: Vector,
  radiusKm: number
): number[] {
  const x = center[0];
  const y = center[1];
  const z = center[2];
  const siteIndices: number[] = [];
  const minCosts: number[] = [];
  let costLimit = Infinity;

  /** `gapKm` is a lower bound of the distance from `center` to the sites of the range. */
  function visitRange(start: number, end: number, gapKm: number): void {
    while (start < end) {
      const siteIndex = (start + end) >> 1;
      const node = siteIndex * NODE_STRIDE;
      const reachKm =
        DISTANCE_OFFSET_KM + (gapKm > radiusKm ? gapKm - radiusKm : 0);
      if (reachKm * tree[node + SUBTREE_MIN_COST_PER_KM] > costLimit) return;

      const dx = x - tree[node];
      const dy = y - tree[node + 1];
      const dz = z - tree[node + 2];
      const distanceKm = sqrt(dx * dx + dy * dy + dz * dz);
      const costPerKm = tree[node + COST_PER_KM];
      const minDistanceKm = distanceKm > radiusKm ? distanceKm - radiusKm : 0;
      const minCost = (minDistanceKm + DISTANCE_OFFSET_KM) * costPerKm;
      if (minCost <= costLimit) {
        siteIndices.push(siteIndex);
        minCosts.push(minCost);
        const maxCost =
          (distanceKm + radiusKm + DISTANCE_OFFSET_KM) * costPerKm;
        if (maxCost < costLimit) costLimit = maxCost;
      }

      const axis = tree[node + SPLIT_AXIS];
      const planeOffsetKm = axis === 0 ? dx : axis === 1 ? dy : dz;
      if (planeOffsetKm < 0) {
        if (start < siteIndex) visitRange(start, siteIndex, gapKm);
        start = siteIndex + 1;
        if (-planeOffsetKm > gapKm) gapKm = -planeOffsetKm;
      } else {
        if (siteIndex + 1 < end) visitRange(siteIndex + 1, end, gapKm);
        end = siteIndex;
        if (planeOffsetKm > gapKm) gapKm = planeOffsetKm;
      }
    }
  }

  visitRange(0, tree.length / NODE_STRIDE, 0);
  return siteIndices.filter((_, index) => minCosts[index] <= costLimit);
}

/** Returns the index, within `siteIndices`, of the site with the least cost at `position`. */
export function selectSite(
  tree: SiteTree,
  siteIndices: readonly number[],
  position: Vector
): number {
  const x = position[0];
  const y = position[1];
  const z = position[2];
  let bestIndex = 0;
  let bestCost = Infinity;
  for (let index = 0; index < siteIndices.length; index++) {
    const node = siteIndices[index] * NODE_STRIDE;
    const dx = x - tree[node];
    const dy = y - tree[node + 1];
    const dz = z - tree[node + 2];
    const cost =
      (sqrt(dx * dx + dy * dy + dz * dz) + DISTANCE_OFFSET_KM) *
      tree[node + COST_PER_KM];
    if (cost < bestCost) {
      bestCost = cost;
      bestIndex = index;
    }
  }
  return bestIndex;
}
