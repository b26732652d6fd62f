import isEqual from 'lodash/isEqual';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import { TITLE_HEIGHT } from '../model/month-metrics';
import type { MonthSelectionProps, YearMonth } from '../model/year-month';

export interface MonthFrame {
  month: YearMonth;
  top: number;
  height: number;
}

interface AnchoredScrollInput extends Omit<MonthSelectionProps, 'months'> {
  frames: readonly MonthFrame[];
  contentHeight: number;
  viewportHeight: number;
}

/** The next month becomes the selected one once this much of a month has scrolled out. */
const PASSED_FRACTION = 0.6;

function findFrameIndex(frames: readonly { top: number }[], top: number) {
  return Math.max(sortedLastIndexBy(frames, { top }, 'top') - 1, 0);
}

function getMonthTop(frames: readonly MonthFrame[], month: YearMonth) {
  return frames.find((frame) => frame.month >= month)?.top ?? 0;
}

/**
 * Keeps the scroll position as a month and an offset into it, so the visible content stays in place
 * when earlier months are added or change height. `month` sets the initial position only.
 */
export function useAnchoredScroll({
  frames,
  contentHeight,
  viewportHeight,
  month,
  onMonthChange,
}: AnchoredScrollInput) {
  function getViewport(scrollTop: number) {
    // Adding 1 absorbs rounding to device pixels.
    const firstFrame = frames[findFrameIndex(frames, scrollTop + 1)];
    const offset = scrollTop - firstFrame.top;
    return {
      firstMonth: firstFrame.month,
      lastMonth:
        frames[findFrameIndex(frames, scrollTop + viewportHeight)].month,
      isTitlePinned: offset > 1 && offset < firstFrame.height - TITLE_HEIGHT,
    };
  }

  const scrollRef = useRef<ScrollView>(null);
  const [contentOffset] = useState({ x: 0, y: getMonthTop(frames, month) });
  const [viewport, setViewport] = useState(() => getViewport(contentOffset.y));
  const anchorRef = useRef({ month, offset: 0 });
  const scrollTopRef = useRef(0);

  function updateViewport(scrollTop: number): void {
    const nextViewport = getViewport(scrollTop);
    setViewport((current) =>
      isEqual(current, nextViewport) ? current : nextViewport
    );
  }

  function scrollToAnchor(): void {
    const anchor = anchorRef.current;
    const y = getMonthTop(frames, anchor.month) + anchor.offset;
    updateViewport(y);
    // An unneeded call would stop a fling.
    if (Math.abs(y - scrollTopRef.current) >= 1)
      scrollRef.current?.scrollTo({ y, animated: false });
  }

  const restoreAnchor = useEffectEvent(scrollToAnchor);
  useLayoutEffect(() => restoreAnchor(), [frames]);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // The offset of an event from the previous layout does not match `frames`.
    if (Math.abs(nativeEvent.contentSize.height - contentHeight) > 1) return;
    const { y } = nativeEvent.contentOffset;
    const index = findFrameIndex(frames, y + 1);
    const frame = frames[index];
    const isMostlyPassed = y - frame.top > frame.height * PASSED_FRACTION;
    const anchorFrame = (isMostlyPassed && frames[index + 1]) || frame;
    scrollTopRef.current = y;
    anchorRef.current = {
      month: anchorFrame.month,
      offset: y - anchorFrame.top,
    };
    updateViewport(y);
    onMonthChange(anchorFrame.month);
  }

  return {
    ...viewport,
    scrollProps: {
      ref: scrollRef,
      contentOffset,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      // Android clamps `scrollTo` to the content size that is mounted when it runs.
      onContentSizeChange: scrollToAnchor,
    },
  };
}
