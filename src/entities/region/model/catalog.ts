import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sortedIndex from 'lodash/sortedIndex';

import type { Bounds } from '@/shared/lib/geo';

import { decodeIntegers, decodeZigzag } from '../lib/integer-codec';
import { memoizeByIndex } from '../lib/memoize-by-index';
import { type CatalogData, POSITION_UNITS_PER_DEGREE } from './map-data';
import { decodeNames } from './place-names';
import type { Region } from './types';

export type Catalog = ReturnType<typeof createCatalog>;

function decodeDegrees(value: number): number {
  return decodeZigzag(value) / POSITION_UNITS_PER_DEGREE;
}

/** Countries and regions, without their geometry. */
export function createCatalog(data: CatalogData) {
  const { countries, regionCodes } = data;
  const getCountriesByCode = once(
    () => new Map(countries.map((country) => [country.code, country]))
  );
  const getIndicesByCode = once(
    () => new Map(regionCodes.map((code, index) => [code, index]))
  );
  const getRegionBounds = once(() =>
    decodeIntegers(data.regionBounds).map(decodeDegrees)
  );

  const getRegionAt = memoizeByIndex((regionIndex): Region => {
    const code = regionCodes[regionIndex];
    const [colorIndex, lat, lon] = decodeIntegers(
      data.regionAttributes[regionIndex]
    );
    return {
      code,
      countryCode: code.slice(0, 2),
      ...decodeNames(data.regionNames[regionIndex]),
      colorIndex,
      center: { lat: decodeDegrees(lat), lon: decodeDegrees(lon) },
    };
  });

  function getRegion(regionCode: string): Region | null {
    const regionIndex = getIndicesByCode().get(regionCode);
    return regionIndex === undefined ? null : getRegionAt(regionIndex);
  }

  const listRegions = memoize((countryCode: string) => {
    const regions: Region[] = [];
    if (!getCountriesByCode().has(countryCode)) return regions;
    // `regionCodes` is sorted, so the regions of a country are contiguous.
    let regionIndex = sortedIndex(regionCodes, countryCode);
    while (regionCodes[regionIndex]?.startsWith(countryCode))
      regions.push(getRegionAt(regionIndex++));
    return regions;
  });

  function findRegionIndices({ west, south, east, north }: Bounds): number[] {
    const bounds = getRegionBounds();
    const regionIndices: number[] = [];
    for (let offset = 0; offset < bounds.length; offset += 4) {
      if (bounds[offset + 1] > north || bounds[offset + 3] < south) continue;
      // The first copy of the region, in steps of 360°, that does not end west of `west`.
      const shift = Math.ceil((west - bounds[offset + 2]) / 360) * 360;
      if (bounds[offset] + shift <= east) regionIndices.push(offset / 4);
    }
    return regionIndices;
  }

  return {
    getCountry: (countryCode: string) =>
      getCountriesByCode().get(countryCode) ?? null,
    getRegion,
    getRegionAt,
    listRegions,
    findRegionIndices,
  };
}
