import type { Polygon } from 'geojson';
import { neighbors } from 'topojson-client';
import { topology } from 'topojson-server';
import type * as TopoJSON from 'topojson-specification';

import { toCoordinates } from '../geometry/paths';
import type { DrawnShape } from './redraw-coasts';

export interface LandTopology {
  topology: TopoJSON.Topology;
  polygons: (TopoJSON.Polygon & DrawnShape)[];
}

function toGeoJson({ paths }: DrawnShape): Polygon {
  return {
    type: 'Polygon',
    coordinates: paths.map((path) =>
      [...path, path[0]].map(toCoordinates).map(({ lat, lon }) => [lon, lat])
    ),
  };
}

export function buildLandTopology(land: DrawnShape[]): LandTopology {
  const result = topology(Object.fromEntries(land.map(toGeoJson).entries()));
  return {
    topology: result,
    polygons: land.map((shape, index) => ({
      ...(result.objects[index] as TopoJSON.Polygon),
      ...shape,
    })),
  };
}

/** Both orders of each pair of region codes with a common border. */
export function listBorderingPairs({ polygons }: LandTopology): string[][] {
  return neighbors(polygons).flatMap((neighborIndices, index) =>
    neighborIndices.map((neighborIndex) => [
      polygons[index].regionCode,
      polygons[neighborIndex].regionCode,
    ])
  );
}
