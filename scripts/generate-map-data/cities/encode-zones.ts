import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { ZoneData } from '@/entities/region/index.domain';
import type { Coordinates } from '@/shared/lib/geo';

import type { Geography } from '../boundaries/zone-regions';
import { getLonScale } from '../geometry/paths';
import { createPointIndex, measureKm } from '../geometry/point-index';
import {
  getCountryCode,
  listVertices,
  type RegionShape,
} from '../geometry/region-shapes';
import { type Tile, TILE_ROWS, type TileIndex } from '../geometry/tiles';
import type { CitySite } from './city-site';
import { arrangeAsTree, encodeSites } from './encode-sites';

const SAMPLES_PER_DEGREE = { withinZone: 3, nearZoneBorder: 30 };
/** Each round adds at most one anchor per grid cell of this many degrees. */
const ANCHOR_SPACINGS = [2, 1, 0.5, 0.25, 0.25, 0.12, 0.12, 0.06];
const MAX_DENSE_SAMPLING_LAT = 60;
/** For zones that are newer than the time zone database of a supported phone, whose `Intl` would throw. */
const ZONE_SUBSTITUTES = new Map([
  ['America/Coyhaique', 'America/Punta_Arenas'],
]);
const OPEN_SEA = '';

interface ZoneSite extends Coordinates {
  tzId: string;
}

interface Sample extends Coordinates {
  regionCode: string;
  /** More than one where zones overlap. */
  tzIds: string[];
}

function sampleTile(
  tile: Tile,
  areas: TileIndex<RegionShape>,
  { zoneIndex, zoneCountries }: Geography
): Sample[] {
  if (areas.listInTile(tile).length === 0) return [];
  const tzIds = uniq(zoneIndex.listInTile(tile).map(({ tzId }) => tzId));
  const countryCount = uniqBy(tzIds, (tzId) => zoneCountries.get(tzId)).length;
  const sampleCount =
    SAMPLES_PER_DEGREE[
      tzIds.length > countryCount &&
      Math.abs(tile.south) < MAX_DENSE_SAMPLING_LAT
        ? 'nearZoneBorder'
        : 'withinZone'
    ];
  const getOffsets = (count: number) =>
    range(count).map((index) => (index + 0.5) / count);
  const columnCount = Math.ceil(sampleCount * getLonScale(tile.south));
  return getOffsets(sampleCount).flatMap((dy) =>
    getOffsets(columnCount).map((dx) => {
      const position = { lat: tile.south + dy, lon: tile.west + dx };
      return {
        lat: position.lat,
        lon: position.lon,
        regionCode: areas.listAt(position).at(0)?.regionCode ?? OPEN_SEA,
        tzIds: zoneIndex.listAt(position).map(({ tzId }) => tzId),
      };
    })
  );
}

/** Adds an anchor wherever the nearest site is in another zone than the sample. */
function addAnchors(cities: ZoneSite[], samples: Sample[]): ZoneSite[] {
  const sites = [...cities];
  const [{ tzId: firstTzId }] = sites;
  if (
    sites.every(({ tzId }) => tzId === firstTzId) &&
    samples.every(({ tzIds }) => tzIds.includes(firstTzId))
  )
    return sites.slice(0, 1);

  const matches = samples.map((sample) => ({
    sample,
    distanceKm: Infinity,
    isCorrect: false,
  }));
  let newSites = cities;
  for (const spacing of ANCHOR_SPACINGS) {
    const siteIndex = createPointIndex(newSites);
    for (const match of matches)
      for (const site of siteIndex.findNearest(
        match.sample,
        1,
        match.distanceKm
      )) {
        match.distanceKm = measureKm(match.sample, site);
        match.isCorrect = match.sample.tzIds.includes(site.tzId);
      }
    const errorsByCell = groupBy(
      matches.filter(({ isCorrect }) => !isCorrect),
      ({ sample }) =>
        [sample.lat, sample.lon].map((value) => Math.floor(value / spacing))
    );
    newSites = Object.values(errorsByCell).map((errors) => {
      const { lat, lon, tzIds } = errors[errors.length >> 1].sample;
      return { lat, lon, tzId: tzIds[0] };
    });
    if (newSites.length === 0) break;
    sites.push(...newSites);
  }
  return sites;
}

/** The zone of a point is that of the nearest site of its region: a city, or an anchor between cities. */
export function encodeZones(
  cities: CitySite[],
  areas: TileIndex<RegionShape>,
  geography: Geography,
  regionCodes: string[]
): ZoneData {
  const { land, zoneIndex, zoneCountries } = geography;
  const citySites = cities.map(({ lat, lon, regionCode, tzId }) => {
    const tzIds = zoneIndex.listAt({ lat, lon }).map((zone) => zone.tzId);
    return {
      lat,
      lon,
      regionCode,
      tzId: tzIds.includes(tzId) ? tzId : (tzIds.at(0) ?? tzId),
    };
  });
  const cityIndex = createPointIndex(citySites);
  const citiesByRegion = groupBy(citySites, 'regionCode');
  const landByRegion = groupBy(land, 'regionCode');
  const samplesByRegion = groupBy(
    TILE_ROWS.flat().flatMap((tile) => sampleTile(tile, areas, geography)),
    'regionCode'
  );

  /** For a region without cities: the zone at its coast, else that of the nearest city. */
  function createDefaultSite(regionCode: string): ZoneSite {
    const [vertex] = listVertices(landByRegion[regionCode][0]);
    const zone = zoneIndex
      .listAt(vertex)
      .find(
        ({ tzId }) => zoneCountries.get(tzId) === getCountryCode(regionCode)
      );
    return { ...vertex, tzId: (zone ?? cityIndex.findNearest(vertex)[0]).tzId };
  }

  const regionSites = regionCodes.map((regionCode) =>
    addAnchors(
      citiesByRegion[regionCode] ?? [createDefaultSite(regionCode)],
      samplesByRegion[regionCode]?.filter(({ tzIds }) => tzIds.length > 0) ?? []
    )
  );
  // A city that is the nearest one anywhere on open sea is also the nearest one off some coast.
  const seaSites = uniq(
    samplesByRegion[OPEN_SEA].flatMap((sample) => cityIndex.findNearest(sample))
  );
  const siteLists = [...regionSites, seaSites];
  const ids = uniq(siteLists.flat().map(({ tzId }) => tzId)).sort();
  return {
    ids: ids.map((tzId) => ZONE_SUBSTITUTES.get(tzId) ?? tzId),
    sites: siteLists.map((sites) =>
      encodeSites(arrangeAsTree(sites), ({ tzId }) => ids.indexOf(tzId))
    ),
  };
}
