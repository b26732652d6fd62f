import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import {
  ELEVATION_STEP_M,
  encodeIntegers,
  encodeZigzag,
  toVector,
} from '@/entities/region/index.domain';
import type { Coordinates } from '@/shared/lib/geo';

import { toDeltas, toPositionUnits } from '../geometry/deltas';

interface Site extends Coordinates {
  population?: number;
  elevationM?: number | null;
}

export interface TreeNode<Item> {
  site: Item;
  splitAxis: number;
}

/** Puts the median along the longest axis in the middle, and arranges each half likewise. */
export function arrangeAsTree<Item extends Site>(
  sites: Item[]
): TreeNode<Item>[] {
  if (sites.length === 0) return [];
  const entries = sites.map((site) => ({
    site,
    vector: toVector(site.lat, site.lon),
  }));
  const splitAxis =
    maxBy([0, 1, 2], (axis) => {
      const values = entries.map(({ vector }) => vector[axis]);
      return Math.max(...values) - Math.min(...values);
    }) ?? 0;
  const sortedSites = sortBy(entries, ({ vector }) => vector[splitAxis]).map(
    ({ site }) => site
  );
  const middle = sites.length >> 1;
  return [
    ...arrangeAsTree(sortedSites.slice(0, middle)),
    { site: sortedSites[middle], splitAxis },
    ...arrangeAsTree(sortedSites.slice(middle + 1)),
  ];
}

export function encodeSites<Item extends Site>(
  nodes: TreeNode<Item>[],
  getValue: (site: Item) => number
): string {
  const deltas = toDeltas(
    nodes.map(({ site }) => [site.lat, site.lon].map(toPositionUnits))
  );
  return encodeIntegers(
    nodes.flatMap(({ site, splitAxis }, index) => {
      const { population = 0, elevationM = null } = site;
      const elevation =
        elevationM === null
          ? 0
          : encodeZigzag(Math.round(elevationM / ELEVATION_STEP_M)) + 1;
      return [
        ...deltas[index],
        population,
        elevation,
        getValue(site) * 3 + splitAxis,
      ];
    })
  );
}
