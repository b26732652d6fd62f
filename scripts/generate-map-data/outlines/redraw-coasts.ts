import { area, areaPaths, type Paths64 } from 'clipper2-ts';
import differenceBy from 'lodash/differenceBy';

import {
  groupIntoPolygons,
  intersectPaths,
  removeSlivers,
  subtractPaths,
  UNITS_PER_KM,
} from '../geometry/paths';
import {
  groupByCountry,
  type RegionShape,
  uniteByRegion,
} from '../geometry/region-shapes';
import { createTileIndex, TILE_ROWS, type TileIndex } from '../geometry/tiles';

/** Maps show these countries at a scale at which Natural Earth's coast looks coarse. */
const REDRAWN_COUNTRY_CODES = ['JP'];
const MAX_SMALL_COUNTRY_AREA = 1500 * UNITS_PER_KM ** 2;
const MIN_ISLET_WIDTH_KM = 0.25;

const MIN_HOLE_AREA = 0.2 * UNITS_PER_KM ** 2;

export interface DrawnShape extends RegionShape {
  isRedrawn?: boolean;
}

/** Subtracting each region from the later ones makes neighbors share the vertices of their border. */
function toDisjointPolygons(shapes: RegionShape[]): RegionShape[] {
  const polygons: RegionShape[] = [];
  for (const { regionCode, paths } of uniteByRegion(shapes)) {
    const ownPaths = subtractPaths(
      paths,
      polygons.flatMap((polygon) => polygon.paths)
    );
    for (const [ring, ...holes] of groupIntoPolygons(
      removeSlivers(ownPaths, MIN_ISLET_WIDTH_KM)
    ))
      polygons.push({
        regionCode,
        paths: [ring, ...holes.filter((hole) => -area(hole) > MIN_HOLE_AREA)],
      });
  }
  return polygons;
}

/** Replaces the land of Japan and of small countries by their lookup areas cut to OpenStreetMap's coast. */
export function redrawCoasts(
  land: RegionShape[],
  areas: TileIndex<RegionShape>,
  landmasses: Paths64[]
): DrawnShape[] {
  const landmassIndex = createTileIndex(landmasses.map((paths) => ({ paths })));
  const areasByCountry = groupByCountry(
    TILE_ROWS.flat().flatMap((tile) =>
      areas.listInTile(tile).map((shape) => ({ ...shape, tile }))
    )
  );

  return Object.entries(groupByCountry(land)).flatMap(
    ([countryCode, shapes]) => {
      const sourcePaths = shapes.flatMap(({ paths }) => paths);
      const isSmall = areaPaths(sourcePaths) < MAX_SMALL_COUNTRY_AREA;
      if (!isSmall && !REDRAWN_COUNTRY_CODES.includes(countryCode))
        return shapes;

      const polygons = toDisjointPolygons(
        (areasByCountry[countryCode] ?? []).map(
          ({ regionCode, paths, tile }) => ({
            regionCode,
            paths: intersectPaths(
              paths,
              landmassIndex
                .listInTile(tile)
                .flatMap((landmass) => landmass.paths)
            ),
          })
        )
      );
      return [
        ...polygons.map((polygon) => ({ ...polygon, isRedrawn: true })),
        ...differenceBy(shapes, polygons, 'regionCode'),
      ];
    }
  );
}
