import type { ImageProps } from 'expo-image';

export interface SubjectCutout {
  /** The photo's whole frame, transparent outside the subjects. Held in memory only. */
  source: ImageProps['source'];
  /** Bounding box of the subjects, as fractions of the frame from its top left corner. */
  bounds: { left: number; top: number; right: number; bottom: number };
}

export interface SubjectSegmenter {
  /** Resolves to null when the photo has no subject. */
  segmentSubject(
    assetId: string
  ): Promise<SubjectCutout | null | 'unsupported'>;
}
