import type { PointPlaceFields } from '@/entities/skip-place/index.domain';
import type { LocalDate } from '@/shared/lib/date';
import type { Coordinates } from '@/shared/lib/geo';
import type { LibraryAsset } from '@/shared/ports';

export type Profile = 'oneHome' | 'commuter' | 'move' | 'noFixedHome';

export type HomeCountry = 'JP' | 'US' | 'DE';

export interface LibraryOptions {
  seed: number;
  /** The exact number of assets, including videos, screenshots and photos without location. */
  photoCount: number;
  /** Defaults to 'commuter'. */
  profile?: Profile;
  /** Defaults to 'JP'. */
  homeCountry?: HomeCountry;
  /** Defaults to 3 years for 1,000 photos, 14 for 100,000 and 30 for 1,000,000. */
  yearCount?: number;
  /** Defaults to a fixed date, so that a seed always gives the same library. */
  endDate?: LocalDate;
  /** Mean number of days at home with photos. Defaults to 5; a small `photoCount` lowers it. */
  photoDaysPerWeek?: number;
}

export interface SimulatedLibrary {
  /** Oldest first. */
  assets: LibraryAsset[];
  /** The home on `endDate`. */
  home: { homeCountry: string; homeRegion: string | null };
  /** Places that cover every everyday photo and no trip photo. */
  skipPlaces: PointPlaceFields[];
  /** The number of ground trips in the itinerary. Not derived from trip detection. */
  tripCount: number;
}

export interface Site extends Coordinates {
  name: string;
  /** A region code for a domestic site, or a country code. */
  groupingKey: string;
  elevationM: number;
}

/** Photos taken around one point within a few hours. */
export interface Session extends Coordinates {
  startMs: number;
  durationMs: number;
  altitude: number;
  /** The relative number of photos. */
  weight: number;
}
