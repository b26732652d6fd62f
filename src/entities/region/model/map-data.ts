import type { Country, OutlineDetail } from './types';

/** Boundary tiles span one degree. */
export const BOUNDARY_UNITS_PER_DEGREE = 10_000;
/** Resolution of sites, outlines, centers and bounds. */
export const POSITION_UNITS_PER_DEGREE = 1000;
export const ELEVATION_STEP_M = 10;
export const MAX_SEARCH_KEYS_PER_CITY = 10;
export const SEARCH_ENTRY_LENGTH = 4;
export const MAX_SEARCH_RANK = 50;
/** Separates integer lists within one string. */
export const LIST_SEPARATOR = ' ';
/** Separates encoded names within one string. */
export const NAME_SEPARATOR = ';';

/** The `region*` arrays share one order, which defines the region index used by every other file. */
export interface CatalogData {
  version: string;
  countries: Country[];
  regionCodes: string[];
  regionNames: string[];
  /** Color index, center latitude, center longitude. */
  regionAttributes: string[];
  /** For each region: west, south, east, north. */
  regionBounds: string;
}

/** Arrays are indexed by region index. */
export interface CityData {
  /** The first city ID of each region. */
  firstIds: string;
  /** The largest city population of each region. */
  maxPopulations: string;
  /** A site's value is the zigzag offset to the site of the city that it belongs to. */
  sites: string[];
  /** In site order; empty for a site that only extends the area of a city. */
  names: string[];
}

export interface ZoneData {
  ids: string[];
  /** By region index, then once more for open sea. A site's value is an index into `ids`. */
  sites: string[];
}

/** Sorted by search key. */
export interface SearchData {
  /** Fixed-width integers: `cityId * MAX_SEARCH_KEYS_PER_CITY + keyIndex`. */
  entries: string;
  /** One character per entry, whose code grows with the population. */
  ranks: string;
}

export interface OutlineData {
  /** Delta-coded lines. A border is one arc that both sides refer to. */
  arcs: string;
  /** By region or country code. For each polygon: ring count, then arc count and zigzag arc indices per ring. */
  shapes: Record<string, string | undefined>;
}

/** One property per file in ../data. docs/map-data.md describes the encodings. */
export interface MapData {
  readonly catalog: CatalogData;
  /** One string per row of tiles, from south to north. */
  readonly boundaries: string[];
  readonly cities: CityData;
  readonly zones: ZoneData;
  readonly search: SearchData;
  readonly outlines: Record<OutlineDetail, OutlineData>;
}
