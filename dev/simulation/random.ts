import {
  type Coordinates,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/shared/lib/geo';

export type Random = ReturnType<typeof createRandom>;

/** A seeded generator: a Weyl sequence passed through a 32-bit integer hash. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x2c1b3c6d);

  /** In [`min`, `max`). */
  function nextFloat(min = 0, max = 1): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + ((max - min) * ((bits ^ (bits >>> 16)) >>> 0)) / 2 ** 32;
  }

  /** In [`min`, `max`]. */
  function nextInteger(min: number, max: number): number {
    return Math.floor(nextFloat(min, max + 1));
  }

  function nextBoolean(probability: number): boolean {
    return nextFloat() < probability;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[nextInteger(0, items.length - 1)];
  }

  /** The distance is uniform, so points are denser near `center`. */
  function pickPointNear(center: Coordinates, radiusKm: number): Coordinates {
    const degrees = nextFloat(0, radiusKm) / KM_PER_DEGREE;
    const bearing = nextFloat(0, 2 * Math.PI);
    const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
    return {
      lat: center.lat + degrees * Math.cos(bearing),
      lon: center.lon + (degrees * Math.sin(bearing)) / lonScale,
    };
  }

  return { nextFloat, nextInteger, nextBoolean, pickItem, pickPointNear };
}
