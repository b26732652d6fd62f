import type { Bounds, Coordinates } from '@/shared/lib/geo';

export interface NamedPlace {
  /** Short display names: "Kyoto" and "京都府" for the prefecture, "Kyoto" and "京都市" for the city. */
  name: { en: string; ja: string };
  /** Other spellings that search accepts: kana readings, local and colloquial names. */
  aliases: readonly string[];
}

/** The word that a country uses for its regions. */
export type RegionTerm =
  'prefecture' | 'state' | 'province' | 'canton' | 'county' | 'region';

export interface Country extends NamedPlace {
  /** ISO 3166-1 alpha-2. */
  code: string;
  regionTerm: RegionTerm;
  /** Index into `REGION_COLORS`. Bordering and nearby countries differ. */
  colorIndex: number;
}

export interface Region extends NamedPlace {
  /** ISO 3166-2; the country code for a country without subdivisions. */
  code: string;
  countryCode: string;
  /** Index into `REGION_COLORS`. Bordering and nearby regions differ. */
  colorIndex: number;
  /** The most populous city, or a point on the largest landmass of a region without cities. */
  center: Coordinates;
}

export interface City extends NamedPlace, Coordinates {
  /** Valid for one `dataVersion`. */
  id: number;
  regionCode: string;
  countryCode: string;
  population: number;
  elevationM: number | null;
}

/** `countryCode`, `regionCode` and `cityId` are null on open sea. */
export interface PointLocation {
  readonly countryCode: string | null;
  readonly regionCode: string | null;
  readonly cityId: number | null;
  readonly tzId: string;
}

/** Alternating longitude and latitude in degrees. Not closed; never crosses the antimeridian. */
export type Ring = ArrayLike<number>;

export interface Polygon {
  bounds: Bounds;
  /** The outer ring, then its holes. */
  rings: readonly Ring[];
}

/** Simplification tolerance of an outline: about 15 km, 3 km and 500 m; finer in Japan. */
export type OutlineDetail = 'low' | 'medium' | 'high';

/** Synchronous queries over the bundled map data, which is decoded on demand. */
export interface RegionIndex {
  /** Changes whenever the map data does; cached locations are stale then. */
  readonly dataVersion: string;

  /** Throws a RangeError for coordinates that are not finite or out of range. */
  locatePoint(lat: number, lon: number): PointLocation;

  listCountries(): readonly Country[];
  listRegions(countryCode: string): readonly Region[];
  getCountry(countryCode: string): Country | null;
  getRegion(regionCode: string): Region | null;
  getCity(cityId: number): City | null;

  /** Cities of any country within `radiusKm`. */
  findCitiesWithin(lat: number, lon: number, radiusKm: number): City[];
  /** The `limit` most populous cities in `bounds`, for map labels. */
  findCitiesInBounds(bounds: Bounds, limit: number): City[];
  /** Matches names and aliases by `normalizeSearchText`; best match first. */
  searchCities(query: string, limit: number): City[];

  /** Zero inside the region; Infinity for an unknown `regionCode`. */
  getDistanceToRegionKm(regionCode: string, lat: number, lon: number): number;

  /** Land polygons, largest first, of a region or (for a country code) a whole country. */
  getOutline(code: string, detail: OutlineDetail): readonly Polygon[];
  /** Regions whose land may intersect `bounds`. Decodes no outline. */
  findRegionsInBounds(bounds: Bounds): Region[];
}
