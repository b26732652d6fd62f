import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { SkipPlaceFields } from '@/entities/skip-place/index.domain';
import type { DetectedTrip, TripKind } from '@/entities/trip/index.domain';

export interface DetectionCriteria {
  /** Null makes every trip a trip abroad. */
  homeCountry: string | null;
  homeRegion: string | null;
  skipPlaces: readonly SkipPlaceFields[];
}

export interface DetectionResult {
  /** Ordered by first photo. */
  trips: DetectedTrip[];
  /** Includes airborne photos that belong to no trip. */
  airborneAssetIds: string[];
}

/** The photos of one trip, in capture order. Never empty. */
export interface PhotoGroup {
  groupingKey: string;
  kind: TripKind;
  isFlownOver: boolean;
  photos: LocatedPhoto[];
}
