import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sum from 'lodash/sum';

import corrections from '../corrections/subdivisions.json';
import type { RegionPoint, RegionShape } from '../geometry/region-shapes';
import { createTileIndex } from '../geometry/tiles';
import type { Sources } from '../sources';
import type { Place } from '../sources/geonames';
import type { Subdivisions } from './subdivisions';

const CORRECTED_CODES = new Map(Object.entries(corrections.geonamesDivisions));
/** A division whose places are spread over regions more evenly than this is no evidence for any of them. */
const MIN_MAJORITY = 0.7;

export type LabelledPlace = Place & RegionPoint;

function getDivisionCode({ countryCode, adminCodes }: Place): string {
  if (corrections.geonamesIgnoredCountries.includes(countryCode))
    return countryCode;
  const level = corrections.geonamesSecondLevelCountries.includes(countryCode)
    ? 1
    : 0;
  return adminCodes[level] ?? countryCode;
}

/** Maps each GeoNames division to a region, by name or else by where its places lie. */
export function labelPlaces(
  { places, adminNames }: Sources,
  land: RegionShape[],
  subdivisions: Subdivisions
): LabelledPlace[] {
  const landIndex = createTileIndex(land);

  function findDivisionRegion(adminCode: string, members: Place[]) {
    const { countryCode } = members[0];
    if (CORRECTED_CODES.has(adminCode)) return CORRECTED_CODES.get(adminCode);
    if (!subdivisions.isDivided(countryCode)) return countryCode;
    const name = adminNames.get(adminCode);
    if (name === undefined) return undefined;

    const votes = countBy(
      members
        .flatMap((place) => landIndex.listAt(place))
        .filter(({ regionCode }) => regionCode.startsWith(`${countryCode}-`)),
      'regionCode'
    );
    const getVotes = (regionCode: string) => votes[regionCode] ?? 0;
    const minVotes = MIN_MAJORITY * sum(Object.values(votes));
    return (
      maxBy(subdivisions.findRegionsByName(countryCode, [name]), getVotes) ??
      Object.keys(votes).find((regionCode) => getVotes(regionCode) >= minVotes)
    );
  }

  return Object.entries(groupBy(places, getDivisionCode)).flatMap(
    ([adminCode, members]) => {
      const regionCode = findDivisionRegion(adminCode, members);
      return regionCode
        ? members.map((place) => ({ ...place, regionCode }))
        : [];
    }
  );
}
