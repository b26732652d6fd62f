import type { SubjectImage, VisionModule } from '../../modules/vision';

/** The Vision module. Only the photos in `boundsByLocalId` have a subject. */
export function createFakeVision(
  boundsByLocalId: Record<string, SubjectImage['bounds']>
): VisionModule {
  return {
    isSupported: true,
    async segmentSubject(localId) {
      const bounds = boundsByLocalId[localId];
      return bounds
        ? ({ nativeRefType: 'image', bounds } as SubjectImage)
        : null;
    },
  };
}
