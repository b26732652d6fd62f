import clamp from 'lodash/clamp';

import type { SubjectCutout } from '@/shared/ports';

interface Size {
  width: number;
  height: number;
}

export interface BannerSize extends Size {
  /** How far the subject may extend above the top edge. */
  overflowHeight: number;
  /** A lower limit for a subject within `width` of the left edge, where a heading is above the banner. */
  headingClearance?: Size;
}

/** The whole photo, at `width` × `height` and centered on the banner, is scaled and then translated. */
interface BannerCrop extends Size {
  scale: number;
  translateX: number;
  translateY: number;
  /** How far the subject extends above the top edge; 0 for a plain banner. */
  overflowHeight: number;
}

const MAX_SCALE = 1.5;
/** The rest of the subject stays inside, so that it is still recognizable. */
const MAX_OVERFLOW_FRACTION = 0.3;
const MIN_OVERFLOW_HEIGHT = 6;
/** A subject that reaches the photo's top edge would end in a straight cut. */
const MIN_SUBJECT_TOP = 0.01;
/** A narrow subject moves to this fraction of the width, away from the text on the left. */
const NARROW_SUBJECT_CENTER = 0.7;
const NARROW_SUBJECT_WIDTH = 0.4;

/** Always covers the banner. With `bounds`, it places the top of the subject above the top edge if possible. */
export function computeBannerCrop(
  photo: Size,
  banner: BannerSize,
  bounds?: SubjectCutout['bounds']
): BannerCrop {
  const hasSize = photo.width > 0 && photo.height > 0;
  const source = hasSize ? photo : banner;
  const coverScale = Math.max(
    banner.width / source.width,
    banner.height / source.height
  );
  const width = source.width * coverScale;
  const height = source.height * coverScale;
  const centeredCrop = {
    width,
    height,
    scale: 1,
    translateX: 0,
    translateY: 0,
    overflowHeight: 0,
  };
  if (!bounds || !hasSize) return centeredCrop;

  const subjectCenter = (bounds.left + bounds.right) / 2;
  const isNarrow = bounds.right - bounds.left < NARROW_SUBJECT_WIDTH;
  const targetCenter = isNarrow ? NARROW_SUBJECT_CENTER : subjectCenter;
  const targetOverflow = Math.min(
    banner.overflowHeight,
    (bounds.bottom - bounds.top) * height * MAX_OVERFLOW_FRACTION
  );
  const scale = clamp(
    Math.max(
      (banner.height + targetOverflow) / ((1 - bounds.top) * height),
      (targetCenter * banner.width) / (subjectCenter * width)
    ),
    1,
    MAX_SCALE
  );
  const scaledWidth = width * scale;
  const scaledHeight = height * scale;
  const left = clamp(
    targetCenter * banner.width - subjectCenter * scaledWidth,
    banner.width - scaledWidth,
    0
  );

  const { headingClearance, ...size } = banner;
  if (
    headingClearance &&
    headingClearance.height < targetOverflow &&
    left + bounds.left * scaledWidth < headingClearance.width
  ) {
    const overflowHeight = headingClearance.height;
    return computeBannerCrop(photo, { ...size, overflowHeight }, bounds);
  }

  const subjectTop = bounds.top * scaledHeight;
  const top = clamp(
    bounds.top < MIN_SUBJECT_TOP ? 0 : -targetOverflow - subjectTop,
    banner.height - scaledHeight,
    0
  );
  const overflowHeight = -(top + subjectTop);
  if (overflowHeight < MIN_OVERFLOW_HEIGHT) {
    // The upper third of a subject is where a face usually is.
    const focusY = (2 * bounds.top + bounds.bottom) / 3;
    const maxOffset = (height - banner.height) / 2;
    return {
      ...centeredCrop,
      translateY: clamp((0.5 - focusY) * height, -maxOffset, maxOffset),
    };
  }
  return {
    width,
    height,
    scale,
    translateX: left + (scaledWidth - banner.width) / 2,
    translateY: top + (scaledHeight - banner.height) / 2,
    overflowHeight,
  };
}
