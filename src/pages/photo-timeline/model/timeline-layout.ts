import { SCREEN_MARGIN } from '@/shared/config';

import { COLUMN_COUNT, type TimelineRow } from './timeline-rows';

export const GRID_GAP = 3;
/** The space above a day's first banner, into which its subject extends. */
export const DAY_GAP = 28;
const BANNER_ASPECT_RATIO = 2;
const EMPTY_NOTE_HEIGHT = 55;

export type TimelineLayout = ReturnType<typeof computeTimelineLayout>;

export function computeTimelineLayout(screenWidth: number) {
  const contentWidth = screenWidth - 2 * SCREEN_MARGIN;
  const bannerHeight = Math.round(contentWidth / BANNER_ASPECT_RATIO);
  const cellWidth =
    (contentWidth - (COLUMN_COUNT - 1) * GRID_GAP) / COLUMN_COUNT;
  const cellHeight = Math.round(cellWidth);
  const rowHeights: Record<TimelineRow['type'], number> = {
    dayBanner: DAY_GAP + bannerHeight + GRID_GAP,
    groupBanner: bannerHeight + GRID_GAP,
    grid: cellHeight + GRID_GAP,
    note: EMPTY_NOTE_HEIGHT,
  };
  return { contentWidth, bannerHeight, cellWidth, cellHeight, rowHeights };
}

/** The top of each row, and then the bottom of the last. `noteHeights` holds the measured rows by key. */
export function computeRowOffsets(
  rows: readonly TimelineRow[],
  { rowHeights }: TimelineLayout,
  noteHeights: Partial<Record<string, number>>
): number[] {
  const offsets = [0];
  rows.forEach(({ key, type }, index) => {
    const height = (type === 'note' && noteHeights[key]) || rowHeights[type];
    offsets.push(offsets[index] + height);
  });
  return offsets;
}
