import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { REGION_COLORS } from '@/shared/config';
import type { Coordinates } from '@/shared/lib/geo';

import corrections from '../corrections/countries.json';
import { measureKm } from '../geometry/point-index';
import { getCountryCode } from '../geometry/region-shapes';

const FIXED_COLORS = new Map(Object.entries(corrections.fixedColors));
const MUTED_COLOR_INDICES = [9, 11];
const MUTED_COLOR_PENALTY = 3;
const BORDER_PENALTY = 1000;
const POPULARITY_PENALTY = 40;
const PROXIMITY_PENALTY = 10;
/** Colors closer than this in RGB count as partly equal. */
const SIMILAR_COLOR_DISTANCE = 90;
const MAX_PARTIAL_SIMILARITY = 0.02;

interface ColoredItem {
  code: string;
  center: Coordinates;
}

const CHANNELS = REGION_COLORS.map((color) => [
  ...Buffer.from(color.slice(1), 'hex'),
]);
const SIMILARITIES = CHANNELS.map((first) =>
  CHANNELS.map((second) => {
    const distance = Math.hypot(
      ...first.map((value, index) => value - second[index])
    );
    return distance === 0
      ? 1
      : MAX_PARTIAL_SIMILARITY *
          Math.max(1 - distance / SIMILAR_COLOR_DISTANCE, 0);
  })
);

/**
 * Greedy weighted graph coloring of `items`, most visited first. Two items repel each other when
 * they share a border, are within about `nearbyKm`, or are both among the most visited of their group.
 */
export function assignColors(
  items: ColoredItem[],
  borderingPairs: string[][],
  nearbyKm: number
): Record<string, number> {
  const borders = new Set(borderingPairs.map(String));
  const getGroup = (code: string) =>
    code.includes('-') ? getCountryCode(code) : '';
  const colored: (ColoredItem & {
    group: string;
    rank: number;
    colorIndex: number;
  })[] = [];

  for (const { code, center } of items) {
    const group = getGroup(code);
    const penalties = REGION_COLORS.map((_, index): number =>
      MUTED_COLOR_INDICES.includes(index) ? MUTED_COLOR_PENALTY : 0
    );
    for (const other of colored)
      penalties[other.colorIndex] +=
        (borders.has(`${code},${other.code}`) ? BORDER_PENALTY : 0) +
        (other.group === group
          ? POPULARITY_PENALTY / (other.rank + REGION_COLORS.length)
          : 0) +
        PROXIMITY_PENALTY /
          (1 + (measureKm(center, other.center) / nearbyKm) ** 3);
    const colorIndices = range(REGION_COLORS.length);
    const colorIndex =
      FIXED_COLORS.get(code) ??
      minBy(colorIndices, (candidate) =>
        sumBy(
          colorIndices,
          (index) => penalties[index] * SIMILARITIES[candidate][index]
        )
      ) ??
      0;
    const rank = colored.filter((other) => other.group === group).length;
    colored.push({ code, center, group, rank, colorIndex });
  }
  return Object.fromEntries(
    colored.map(({ code, colorIndex }) => [code, colorIndex])
  );
}
