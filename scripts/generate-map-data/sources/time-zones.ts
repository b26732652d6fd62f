import type { FeatureCollection } from 'geojson';
import { decode } from 'geobuf';
import round from 'lodash/round';
import Pbf from 'pbf';

import type { Bounds } from '@/shared/lib/geo';

import { toPoint, toPolygons } from '../geometry/paths';
import type { Shape } from '../geometry/tiles';
import { parseJson, parseTsv, type ReadSourceFile } from './source-files';

export interface ZoneShape extends Shape {
  tzId: string;
}

/** Indices of the zones that cover the whole quadrant, a byte range of Geobuf features, or children. */
type QuadtreeNode =
  | number[]
  | { pos: number; len: number }
  | { [Quadrant in 'a' | 'b' | 'c' | 'd']?: QuadtreeNode };

const ROOT_BOUNDS = {
  west: -179.9999,
  south: -89.9999,
  east: 179.9999,
  north: 89.9999,
};
const GEOBUF_DECIMALS = 6;

/** Quadrants run counterclockwise from `a` in the north-east. */
function getQuadrantBounds(bounds: Bounds, quadrant: string): Bounds {
  return {
    ...bounds,
    ['ad'.includes(quadrant) ? 'west' : 'east']:
      (bounds.west + bounds.east) / 2,
    ['ab'.includes(quadrant) ? 'south' : 'north']:
      (bounds.south + bounds.north) / 2,
  };
}

function toRectangle({ west, south, east, north }: Bounds) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ].map(([lon, lat]) =>
    toPoint({
      lat: round(lat, GEOBUF_DECIMALS),
      lon: round(lon, GEOBUF_DECIMALS),
    })
  );
}

/** Zones follow OpenStreetMap's national borders and include territorial waters. */
export function readZoneShapes(readFile: ReadSourceFile): ZoneShape[] {
  const content = readFile('zoneShapes');
  const { timezones, lookup } = parseJson<{
    timezones: string[];
    lookup: QuadtreeNode;
  }>(readFile('zoneIndex'));

  function readNode(node: QuadtreeNode, bounds: Bounds): ZoneShape[] {
    if (Array.isArray(node))
      return node.map((index) => ({
        tzId: timezones[index],
        paths: [toRectangle(bounds)],
      }));
    if ('pos' in node) {
      const buffer = new Pbf(content.subarray(node.pos, node.pos + node.len));
      return (decode(buffer) as FeatureCollection).features.map((feature) => ({
        tzId: feature.properties?.tzid,
        paths: toPolygons(feature.geometry).flat(),
      }));
    }
    return Object.entries(node).flatMap(([quadrant, child]) =>
      readNode(child, getQuadrantBounds(bounds, quadrant))
    );
  }

  return readNode(lookup, ROOT_BOUNDS);
}

export function readZoneCountries(
  readFile: ReadSourceFile
): Map<string, string> {
  return new Map(
    parseTsv(readFile('zoneCountries')).map(([countryCode, , tzId]) => [
      tzId,
      countryCode,
    ])
  );
}
