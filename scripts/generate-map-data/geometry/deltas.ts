import {
  encodeZigzag,
  POSITION_UNITS_PER_DEGREE,
} from '@/entities/region/index.domain';

export function toPositionUnits(degrees: number): number {
  return Math.round(degrees * POSITION_UNITS_PER_DEGREE);
}

/** Each integer position as its zigzag difference from the previous one. */
export function toDeltas(positions: number[][]): number[][] {
  return positions.map((position, index) =>
    position.map((value, axis) =>
      encodeZigzag(value - (positions[index - 1]?.[axis] ?? 0))
    )
  );
}
