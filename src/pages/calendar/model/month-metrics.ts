import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { SCREEN_MARGIN } from '@/shared/config';

import {
  DAYS_PER_WEEK,
  type BandSegment,
  type WeekLayout,
} from './band-layout';

/** Seven columns leave no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.5;
export const TITLE_HEIGHT = 64;
export const SECTION_GAP = 12;
export const CELL_GAP = 2;
/** The card's border and padding. */
export const CARD_INSET = 4;

const MAX_CONTENT_WIDTH = 520;
const MIN_TOUCH_SIZE = 44;
const BANNER_ASPECT_RATIO = 2.25;
const MIN_BANNER_HEIGHT = 132;
const WEEK_GAP = 2;

interface MetricsInput {
  windowWidth: number;
  fontScale: number;
  showsPhotos: boolean;
  showsBanner: boolean;
}

export type MonthMetrics = ReturnType<typeof computeMonthMetrics>;

/** Every size of a month, so that a list knows its offsets without measuring. */
export function computeMonthMetrics(input: MetricsInput) {
  const { windowWidth, showsPhotos } = input;
  const fontScale = clamp(input.fontScale, 1, MAX_GRID_FONT_SCALE);
  const contentWidth = Math.min(
    windowWidth - 2 * SCREEN_MARGIN,
    MAX_CONTENT_WIDTH
  );
  // On a narrow phone the card extends into the margins to keep its days large enough to tap.
  const columnWidth = Math.min(
    Math.max((contentWidth - 2 * CARD_INSET) / DAYS_PER_WEEK, MIN_TOUCH_SIZE),
    (windowWidth - 2 * CARD_INSET) / DAYS_PER_WEEK
  );
  return {
    ...input,
    fontScale,
    contentWidth,
    columnWidth,
    bannerHeight: Math.max(
      Math.round(contentWidth / BANNER_ASPECT_RATIO),
      Math.round(MIN_BANNER_HEIGHT * fontScale)
    ),
    weekdayHeight: Math.round(26 * fontScale),
    dayHeight: Math.round(showsPhotos ? columnWidth : 28 * fontScale),
    laneHeight: Math.round(19 * fontScale) + CELL_GAP,
    /** Reserved in every week, so that most rows are equally high. */
    minLaneCount: showsPhotos ? 1 : 2,
  };
}

export function getWeekHeight(week: WeekLayout, metrics: MonthMetrics): number {
  const laneCount = Math.max(week.laneCount, metrics.minLaneCount);
  return metrics.dayHeight + laneCount * metrics.laneHeight + WEEK_GAP;
}

function getCardHeight(
  weeks: readonly WeekLayout[],
  metrics: MonthMetrics
): number {
  const weeksHeight = sumBy(weeks, (week) => getWeekHeight(week, metrics));
  return metrics.weekdayHeight + weeksHeight + 2 * CARD_INSET;
}

export function getMonthHeight(
  weeks: readonly WeekLayout[],
  metrics: MonthMetrics
): number {
  const { showsBanner, bannerHeight } = metrics;
  return (
    TITLE_HEIGHT +
    (showsBanner ? bannerHeight + SECTION_GAP : 0) +
    getCardHeight(weeks, metrics)
  );
}

/** Relative to the week row. The gap keeps adjacent bands of one color distinct. */
export function getBandFrame(
  segment: Pick<BandSegment, 'columnIndex' | 'columnCount' | 'laneIndex'>,
  { columnWidth, dayHeight, laneHeight }: MonthMetrics
) {
  return {
    left: segment.columnIndex * columnWidth + CELL_GAP / 2,
    top: dayHeight + segment.laneIndex * laneHeight,
    width: segment.columnCount * columnWidth - CELL_GAP,
    height: laneHeight - CELL_GAP,
  };
}
