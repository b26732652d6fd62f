import chunk from 'lodash/chunk';

import type { TripDay } from '@/entities/trip/index.domain';

export const COLUMN_COUNT = 3;
const PHOTOS_PER_BANNER = 30;

/** The consecutive photos of one day that follow one banner. */
export interface PhotoGroup {
  day: TripDay;
  /** The index of its first photo in the day. */
  startIndex: number;
  assetIds: string[];
}

export type TimelineRow = { key: string } & (
  | { type: 'dayBanner' | 'groupBanner'; group: PhotoGroup }
  | { type: 'grid'; group: PhotoGroup; rowIndex: number }
  | { type: 'note'; day: TripDay }
);

/** Keys name a date and a position, so a row never shows another day. */
export function buildTimelineRows(days: readonly TripDay[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const day of days) {
    chunk(day.assetIds, PHOTOS_PER_BANNER).forEach((assetIds, groupIndex) => {
      const key = `${day.localDate}/${groupIndex}`;
      const startIndex = groupIndex * PHOTOS_PER_BANNER;
      const group = { day, startIndex, assetIds };
      rows.push({
        key,
        type: groupIndex === 0 ? 'dayBanner' : 'groupBanner',
        group,
      });
      const rowCount = Math.ceil(assetIds.length / COLUMN_COUNT);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++)
        rows.push({ key: `${key}/${rowIndex}`, type: 'grid', group, rowIndex });
    });
    rows.push({ key: day.localDate, type: 'note', day });
  }
  return rows;
}
