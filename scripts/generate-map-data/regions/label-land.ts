import corrections from '../corrections/subdivisions.json';
import { getCountryCode, type RegionShape } from '../geometry/region-shapes';
import type { AdminUnit } from '../sources/natural-earth';
import { isRenumbered, type Subdivisions } from './subdivisions';

const CORRECTED_CODES = new Map(Object.entries(corrections.naturalEarthUnits));

/** Returns the country code for a unit that matches no current region. */
export function findUnitRegion(
  unit: AdminUnit,
  subdivisions: Subdivisions
): string {
  const { id, countryCode, isoCode, names } = unit;
  const correctedCode = CORRECTED_CODES.get(id);
  if (correctedCode || !subdivisions.isDivided(countryCode))
    return correctedCode ?? countryCode;

  const codeMatch =
    getCountryCode(isoCode) === countryCode && !isRenumbered(isoCode)
      ? subdivisions.findRegionByCode(isoCode)
      : undefined;
  // Some units have the code of a neighbor, so an unambiguous name has priority.
  const nameMatches = subdivisions.findRegionsByName(countryCode, names);
  return nameMatches.length === 1 ? nameMatches[0] : (codeMatch ?? countryCode);
}

/** One shape per Natural Earth polygon. */
export function labelLand(
  units: AdminUnit[],
  subdivisions: Subdivisions
): RegionShape[] {
  return units.flatMap((unit) => {
    const regionCode = findUnitRegion(unit, subdivisions);
    return unit.polygons.map((paths) => ({ regionCode, paths }));
  });
}
