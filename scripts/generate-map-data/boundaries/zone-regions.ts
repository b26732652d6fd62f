import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import corrections from '../corrections/subdivisions.json';
import { intersectPaths, removeSlivers } from '../geometry/paths';
import {
  getCountryCode,
  listVertices,
  type RegionShape,
} from '../geometry/region-shapes';
import { TILE_ROWS, type TileIndex } from '../geometry/tiles';
import type { LabelledPlace } from '../regions/label-places';
import type { ZoneShape } from '../sources/time-zones';

const EXTRA_COUNTRIES = new Map(Object.entries(corrections.extraZoneCountries));
/** A narrower overlap of a region and a zone is taken for an error in the region's border. */
const MIN_OVERLAP_WIDTH_KM = 8;
const MAX_ISLET_VERTEX_COUNT = 60;

export interface Geography {
  land: RegionShape[];
  landIndex: TileIndex<RegionShape>;
  places: LabelledPlace[];
  zoneIndex: TileIndex<ZoneShape>;
  zoneCountries: Map<string, string>;
}

/**
 * Lists the regions that reach into each time zone. Zone polygons are far more precise than region
 * polygons, so they decide every national border and each region border that is also a zone border.
 */
export function findZoneRegions({
  land,
  landIndex,
  places,
  zoneIndex,
  zoneCountries,
}: Geography): Map<string, Set<string>> {
  const zoneRegions = new Map(
    [...zoneCountries.keys()].map((tzId) => [tzId, new Set<string>()])
  );
  const isInCountry = (tzId: string, regionCode: string) =>
    [zoneCountries.get(tzId), EXTRA_COUNTRIES.get(tzId)].includes(
      getCountryCode(regionCode)
    );

  function addRegionIf(
    tzId: string,
    regionCode: string,
    isInZone: () => boolean
  ): void {
    const regionCodes = zoneRegions.get(tzId);
    if (
      isInCountry(tzId, regionCode) &&
      !regionCodes?.has(regionCode) &&
      isInZone()
    )
      regionCodes?.add(regionCode);
  }

  for (const place of places) {
    const tzId = place.details?.tzId ?? '';
    addRegionIf(tzId, place.regionCode, () =>
      zoneIndex.listAt(place).some((zone) => zone.tzId === tzId)
    );
  }

  for (const islet of land.filter(
    ({ paths }) => paths[0].length <= MAX_ISLET_VERTEX_COUNT
  )) {
    const vertices = listVertices(islet);
    const zones = groupBy(vertices.flatMap(zoneIndex.listAt), 'tzId');
    for (const [tzId, { length }] of Object.entries(zones))
      addRegionIf(tzId, islet.regionCode, () => length >= vertices.length);
  }

  for (const tile of TILE_ROWS.flat())
    for (const { tzId, paths } of zoneIndex.listInTile(tile))
      for (const shape of landIndex.listInTile(tile))
        addRegionIf(
          tzId,
          shape.regionCode,
          () =>
            removeSlivers(
              intersectPaths(paths, shape.paths),
              MIN_OVERLAP_WIDTH_KM
            ).length > 0
        );

  const assignedCodes = new Set(
    [...zoneRegions.values()].flatMap((codes) => [...codes])
  );
  const regionCodes = uniq(land.map(({ regionCode }) => regionCode));
  for (const [tzId, { size }] of zoneRegions)
    for (const regionCode of regionCodes)
      addRegionIf(
        tzId,
        regionCode,
        () => size === 0 || !assignedCodes.has(regionCode)
      );
  return zoneRegions;
}
