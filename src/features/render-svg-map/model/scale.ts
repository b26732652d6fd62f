import {
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type Camera,
} from '@/shared/lib/geo';

import { getMetersPerWorldUnit } from './camera';

export const MAX_SCALE_WIDTH = 96;

/** The largest 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
}

/** A round distance and its width in points at the center of the view. */
export function measureScale(camera: Camera, usesMetricUnits: boolean) {
  const metersPerPoint = getMetersPerWorldUnit(camera) * camera.resolution;
  const maxMeters = MAX_SCALE_WIDTH * metersPerPoint;
  const roundToUnit = (unitMeters: number) =>
    roundDownToStep(maxMeters / unitMeters) * unitMeters;
  let meters = roundToUnit(usesMetricUnits ? 1 : METERS_PER_MILE);
  if (!usesMetricUnits && maxMeters < 0.2 * METERS_PER_MILE)
    meters = Math.min(roundToUnit(METERS_PER_FOOT), 500 * METERS_PER_FOOT);
  return { meters, width: meters / metersPerPoint };
}
