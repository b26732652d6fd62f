import type { LocalDate } from '@/shared/lib/date';

export type TripKind = 'domestic' | 'abroad';

/** A trip without its photo list. Its name and color are resolved from the codes at render. */
export interface Trip {
  id: string;
  /** The region code of a domestic trip, or the country code of a trip abroad. */
  groupingKey: string;
  kind: TripKind;
  startDate: LocalDate;
  endDate: LocalDate;
  photoCount: number;
  /** A photo from the densest 5 km cell. */
  coverAssetId: string;
  /** Mean position of the photos in the densest 5 km cell. */
  densestLat: number;
  densestLon: number;
  isFlownOver: boolean;
  isDayTripNearHome: boolean;
  /** The city that names a day trip near home; otherwise null. */
  cityId: number | null;
}

export interface TripDay {
  localDate: LocalDate;
  /** In capture order. */
  assetIds: string[];
}

export interface DetectedTrip extends Trip {
  /**
   * Runs of consecutive photos with one local date, in capture order. A date repeats when the
   * traveler crosses into a zone where it is still the previous day.
   */
  dateRuns: TripDay[];
}
