import * as fc from 'fast-check';

import { computeBannerCrop } from './banner-crop';

const PHOTO = { width: 4032, height: 3024 };
const BANNER = { width: 358, height: 159, overflowHeight: 56 };
const TOWER_BOUNDS = { left: 0.38, top: 0.04, right: 0.62, bottom: 0.9 };

describe('computeBannerCrop', () => {
  it('places the top of a tall subject overflowHeight above the banner', () => {
    const crop = computeBannerCrop(PHOTO, BANNER, TOWER_BOUNDS);
    const subjectTop =
      BANNER.height / 2 +
      crop.translateY +
      (TOWER_BOUNDS.top - 0.5) * crop.height * crop.scale;
    expect(subjectTop).toBeCloseTo(-56);
  });

  it('limits the overflow only for a subject below the heading', () => {
    const banner = { ...BANNER, headingClearance: { width: 175, height: 20 } };
    const wideBounds = { ...TOWER_BOUNDS, left: 0.1, right: 0.9 };
    expect(
      computeBannerCrop(PHOTO, banner, TOWER_BOUNDS).overflowHeight
    ).toBeCloseTo(56);
    expect(
      computeBannerCrop(PHOTO, banner, wideBounds).overflowHeight
    ).toBeCloseTo(20);
  });

  it('returns no overflow when the top edge of the photo cuts the subject', () => {
    const bounds = { ...TOWER_BOUNDS, top: 0 };
    expect(computeBannerCrop(PHOTO, BANNER, bounds).overflowHeight).toBe(0);
  });

  it('covers the banner and stays within overflowHeight for any photo and subject', () => {
    const interval = fc
      .uniqueArray(fc.nat(100), { minLength: 2, maxLength: 2 })
      .map((values) => [Math.min(...values) / 100, Math.max(...values) / 100]);
    const size = fc.record({ width: fc.nat(20_000), height: fc.nat(20_000) });
    fc.assert(
      fc.property(
        size,
        interval,
        interval,
        (photo, [left, right], [top, bottom]) => {
          const crop = computeBannerCrop(photo, BANNER, {
            left,
            top,
            right,
            bottom,
          });
          expect(
            crop.width * crop.scale - 2 * Math.abs(crop.translateX)
          ).toBeGreaterThan(BANNER.width - 0.01);
          expect(
            crop.height * crop.scale - 2 * Math.abs(crop.translateY)
          ).toBeGreaterThan(BANNER.height - 0.01);
          expect(crop.overflowHeight).toBeLessThan(
            BANNER.overflowHeight + 0.01
          );
        }
      )
    );
  });
});
