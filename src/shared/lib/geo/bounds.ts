import type { Bounds, Coordinates } from './coordinates';
import { getDistanceKm } from './distance';

/** The equivalent of `lon` in [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Shifts any `west` <= `east` by whole turns into the range that `Bounds` requires. */
export function normalizeBounds({ west, south, east, north }: Bounds): Bounds {
  const wrappedWest = wrapLongitude(west);
  return {
    west: wrappedWest,
    south: Math.max(south, -90),
    east: wrappedWest + Math.min(east - west, 360),
    north: Math.min(north, 90),
  };
}

export function getPointBounds({ lat, lon }: Coordinates): Bounds {
  return normalizeBounds({ west: lon, south: lat, east: lon, north: lat });
}

export function getDiagonalKm({ west, south, east, north }: Bounds): number {
  return getDistanceKm(south, west, north, Math.min(east, west + 180));
}

/** The narrowest bounds that contain all of `boundsList`, which must not be empty. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  const sorted = [...boundsList].sort((left, right) => left.west - right.west);
  let { west, south, north } = sorted[0];
  let east = Math.max(...sorted.map((bounds) => bounds.east));
  // Each item is a candidate for the western edge; the items before it then lie one turn east.
  let wrappedEast = east;
  for (const bounds of sorted) {
    if (wrappedEast - bounds.west < east - west) {
      west = bounds.west;
      east = wrappedEast;
    }
    wrappedEast = Math.max(wrappedEast, bounds.east + 360);
    south = Math.min(south, bounds.south);
    north = Math.max(north, bounds.north);
  }
  return normalizeBounds({ west, south, east, north });
}
