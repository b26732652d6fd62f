import type { Paths64 } from 'clipper2-ts';
import groupBy from 'lodash/groupBy';

import {
  getLonScale,
  intersectPaths,
  offsetPaths,
  removeSlivers,
  simplifyPaths,
  subtractPaths,
  unitePaths,
} from '../geometry/paths';
import {
  getTileAt,
  getTileCenter,
  getTilePaths,
  type Shape,
  type Tile,
} from '../geometry/tiles';
import { findZoneRegions, type Geography } from './zone-regions';

/** Slightly under 12 nautical miles, so that nothing is added to a zone that includes its waters. */
const COASTAL_WATER_KM = 20;
const ANTARCTIC_LAT = -60;
const ANTARCTIC_REGION_CODES = new Set(['AQ']);
const MIN_UNZONED_WIDTH_KM = 5;
const MIN_DISPUTED_WIDTH_KM = 0.5;

/** An area whose outline is known precisely, and the regions that share it. */
export interface Territory extends Shape {
  regionCodes: ReadonlySet<string>;
}

function scaleLongitudes(paths: Paths64, scale: number): Paths64 {
  return paths.map((path) =>
    path.map(({ x, y }) => ({ x: Math.round(x * scale), y }))
  );
}

/** Zones overlap where land is disputed. There, the regions of both compete. */
function listOverlaps(territories: Territory[]): Territory[] {
  return territories.flatMap((first, index) =>
    territories.slice(index + 1).map((second) => ({
      paths: removeSlivers(
        intersectPaths(first.paths, second.paths),
        MIN_DISPUTED_WIDTH_KM
      ),
      regionCodes: new Set([...first.regionCodes, ...second.regionCodes]),
    }))
  );
}

/** Returns a function that lists the disjoint territories of a tile. */
export function createTerritoryFinder(
  geography: Geography
): (tile: Tile) => Territory[] {
  const { land, landIndex, zoneIndex } = geography;
  const zoneRegions = findZoneRegions(geography);
  const allRegionCodes = new Set(land.map(({ regionCode }) => regionCode));

  function findCoastalArea(tile: Tile): Paths64 {
    const { lat, lon } = getTileCenter(tile);
    const nearbyLand = [-1, 0, 1]
      .flatMap((dy) =>
        [-1, 0, 1].map((dx) => getTileAt({ lat: lat + dy, lon: lon + dx }))
      )
      .flatMap((neighbor) => landIndex.listInTile(neighbor))
      .flatMap(({ paths }) => paths);
    const lonScale = getLonScale(lat);
    // Two steps keep the offset fast on a ragged coast and its corners round.
    const coarseLand = simplifyPaths(
      offsetPaths(unitePaths(scaleLongitudes(nearbyLand, lonScale)), 3),
      1
    );
    return scaleLongitudes(
      offsetPaths(coarseLand, COASTAL_WATER_KM - 3),
      1 / lonScale
    );
  }

  function findUnzonedTerritory(tile: Tile, zones: Territory[]): Territory {
    const unzonedArea = removeSlivers(
      subtractPaths(
        getTilePaths(tile),
        zones.flatMap(({ paths }) => paths)
      ),
      MIN_UNZONED_WIDTH_KM
    );
    const coastalArea = unzonedArea.length > 0 ? findCoastalArea(tile) : [];
    return {
      paths: removeSlivers(
        intersectPaths(unzonedArea, coastalArea),
        MIN_UNZONED_WIDTH_KM
      ),
      regionCodes: allRegionCodes,
    };
  }

  return (tile) => {
    const zones = Object.entries(
      groupBy(zoneIndex.listInTile(tile), 'tzId')
    ).map(([tzId, shapes]) => ({
      paths: unitePaths(shapes.flatMap(({ paths }) => paths)),
      // Some research stations keep the zone of another country.
      regionCodes:
        tile.south < ANTARCTIC_LAT
          ? ANTARCTIC_REGION_CODES
          : (zoneRegions.get(tzId) ?? allRegionCodes),
    }));
    const territories: Territory[] = [];
    for (const territory of [
      ...listOverlaps(zones),
      ...zones,
      findUnzonedTerritory(tile, zones),
    ]) {
      if (territory.paths.length === 0) continue;
      const paths = subtractPaths(
        territory.paths,
        territories.flatMap((earlier) => earlier.paths)
      );
      if (paths.length > 0) territories.push({ ...territory, paths });
    }
    return territories;
  };
}
