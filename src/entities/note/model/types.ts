import type { LocalDate } from '@/shared/lib/date';

export interface NotePhoto {
  assetId: string;
  /** UTC. */
  takenAtMs: number;
  lat: number;
  lon: number;
  localDate: LocalDate;
}

export type NoteTarget =
  { type: 'day'; localDate: LocalDate } | { type: 'photo'; photo: NotePhoto };

export interface Note {
  /** Unique among day and photo notes. */
  id: string;
  text: string;
  /** The day, or the local date of the photo. */
  localDate: LocalDate;
  updatedAtMs: number;
}

/** Text saved on this phone that a concurrent edit or deletion replaced. */
export interface ReplacedNote extends Note {
  /** Null when the photo is not found on this phone. */
  target: NoteTarget | null;
}

/** Queries over the photos that this phone shows. */
export interface PhotoLookup {
  getPhotos(assetIds: string[]): Promise<readonly NotePhoto[]>;
  findPhotosByTime(takenAtMsList: number[]): Promise<readonly NotePhoto[]>;
}
