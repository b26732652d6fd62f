import memoize from 'lodash/memoize';

import type { Bounds } from '@/shared/lib/geo';

import { decodeIntegers, decodeZigzag } from '../lib/integer-codec';
import {
  LIST_SEPARATOR,
  type MapData,
  type OutlineData,
  POSITION_UNITS_PER_DEGREE,
} from './map-data';
import type { OutlineDetail, Polygon, Ring } from './types';

const DETAILS: readonly OutlineDetail[] = ['low', 'medium', 'high'];

/** As in TopoJSON, the arc index `~i` is arc `i` reversed, and each arc starts where the previous one ends. */
function decodeRing(arcs: readonly string[], arcIndices: number[]): Ring {
  const arcDeltas = arcIndices.map((arcIndex) =>
    decodeIntegers(arcs[arcIndex < 0 ? ~arcIndex : arcIndex])
  );
  const ring = new Float32Array(
    arcDeltas.reduce((length, deltas) => length + deltas.length - 2, 0)
  );
  let arcStart = 0;
  arcDeltas.forEach((deltas, index) => {
    const arcEnd = arcStart + deltas.length - 2;
    const step = arcIndices[index] < 0 ? -2 : 2;
    let offset = step < 0 ? arcEnd : arcStart;
    for (let cursor = 0, x = 0, y = 0; cursor < deltas.length; offset += step) {
      x += decodeZigzag(deltas[cursor++]);
      y += decodeZigzag(deltas[cursor++]);
      if (offset === arcEnd) continue;
      ring[offset] = x / POSITION_UNITS_PER_DEGREE;
      ring[offset + 1] = y / POSITION_UNITS_PER_DEGREE;
    }
    arcStart = arcEnd;
  });
  return ring;
}

function getRingBounds(ring: Ring): Bounds {
  let [west, south, east, north] = [ring[0], ring[1], ring[0], ring[1]];
  for (let offset = 2; offset < ring.length; offset += 2) {
    const lon = ring[offset];
    const lat = ring[offset + 1];
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
  }
  return { west, south, east, north };
}

function createShapeReader(data: OutlineData): (code: string) => Polygon[] {
  const arcs = data.arcs.split(LIST_SEPARATOR);
  return memoize((code: string) => {
    const shape = data.shapes[code];
    const values = typeof shape === 'string' ? decodeIntegers(shape) : [];
    let cursor = 0;

    function readRing(): Ring {
      const arcCount = values[cursor++];
      const arcIndices = values.slice(cursor, (cursor += arcCount));
      return decodeRing(arcs, arcIndices.map(decodeZigzag));
    }

    const polygons: Polygon[] = [];
    while (cursor < values.length) {
      const rings = Array.from({ length: values[cursor++] }, readRing);
      polygons.push({ bounds: getRingBounds(rings[0]), rings });
    }
    return polygons;
  });
}

/** A shape that is too small for the requested detail comes at the next finer one. */
export function createOutlineReader(
  outlines: MapData['outlines']
): (code: string, detail: OutlineDetail) => readonly Polygon[] {
  const getShapeReader = memoize((detail: OutlineDetail) =>
    createShapeReader(outlines[detail])
  );
  return (code, requestedDetail) => {
    for (const detail of DETAILS.slice(DETAILS.indexOf(requestedDetail))) {
      const polygons = getShapeReader(detail)(code);
      if (polygons.length > 0) return polygons;
    }
    return [];
  };
}
