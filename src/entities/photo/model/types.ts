import type { LocalDate } from '@/shared/lib/date';

/** The fields of an eligible photo that trip detection reads. */
export interface LocatedPhoto {
  assetId: string;
  /** UTC. */
  takenAtMs: number;
  localDate: LocalDate;
  lat: number;
  lon: number;
  /** Meters; null when unknown. */
  altitude: number | null;
  /** Null on open sea. The first two characters are the country code. */
  regionCode: string | null;
}

/** A cached photo. Rebuilt from the library and never synced. */
export interface PhotoRef extends LocatedPhoto {
  modifiedAtMs: number;
  tzId: string;
  cityId: number | null;
  width: number;
  height: number;
  isFavorite: boolean;
  /** Set by trip detection. */
  isAirborne: boolean;
}

export type ExclusionReason =
  | 'video'
  | 'screenshot'
  | 'screenRecording'
  | 'hidden'
  | 'noTime'
  | 'noLocation';

export interface ExcludedAsset {
  assetId: string;
  modifiedAtMs: number;
  reason: ExclusionReason;
}

export interface DayPreview {
  photoCount: number;
  assetIds: string[];
}
