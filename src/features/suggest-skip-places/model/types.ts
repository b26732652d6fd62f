import type { PointPlaceFields } from '@/entities/skip-place/index.domain';
import type { LocalDate } from '@/shared/lib/date';
import type { Coordinates } from '@/shared/lib/geo';

type PlaceRole = 'home' | 'work' | 'other';

export interface SkipPlaceSuggestion {
  /** Derived from the rounded position, so it survives new photos and is equal on a second phone. */
  key: string;
  /** A Place to Skip once it has a label. A place that the user has left has `validTo`. */
  place: Omit<PointPlaceFields, 'label'>;
  role: PlaceRole;
  cityId: number | null;
  regionCode: string | null;
  /** The number of dates with a photo in the place, from `firstDate` to `lastDate`. */
  dayCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The photos of one local date within about 300 m. Days are epoch days throughout this feature. */
export interface Visit extends Coordinates {
  day: number;
  photoCount: number;
  hasEveningPhoto: boolean;
}

export interface DaySet {
  /** Distinct and ascending. */
  days: number[];
}

export interface Cluster extends Coordinates, DaySet {
  visits: Visit[];
}

/** Both days are inclusive and may be infinite. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** The range in which the user lived in `area`. */
export interface Residence extends DayRange {
  area: Cluster;
}

/** The center of a place that belongs to the routine. */
export interface Anchor extends Coordinates {
  role: PlaceRole;
}

export interface RoutinePlace extends Anchor, DaySet {
  radiusKm: number;
}
