import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCalendar } from '../model/calendar-context';
import { SwipeStateContext } from '../model/use-calendar-navigation';
import type { MonthSelectionProps, YearMonth } from '../model/year-month';
import { MonthPage } from './month-page';

const ACTIVATION_DISTANCE = 12;
/** A swipe turns the page if it would pass this fraction of the width within `PROJECTION_SECONDS`. */
const TURN_FRACTION = 0.2;
const PROJECTION_SECONDS = 0.15;
const OVERSCROLL_FRACTION = 0.1;
const SETTLED_FRACTION = 0.01;
const PAGE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
/** A released page settles also under Reduce Motion, as in a system scroll view. */
const RELEASE_TIMING = { ...PAGE_TIMING, reduceMotion: ReduceMotion.Never };

/** Counts page turns instead of indexing `months`, so that added months never move the visible page. */
function usePageIndex(month: YearMonth): number {
  const [page, setPage] = useState({ month, index: 0 });
  if (page.month !== month)
    setPage({ month, index: page.index + Math.sign(month - page.month) });
  return page.index;
}

/** Renders `month` and its two neighbors. A finger, a mouse or a trackpad turns the page. */
export function MonthPager({
  months,
  month,
  onMonthChange,
}: MonthSelectionProps) {
  const { windowWidth: width } = useCalendar().metrics;
  const monthIndex = months.indexOf(month);
  const previousMonth = months[monthIndex - 1];
  const nextMonth = months[monthIndex + 1];
  const pageIndex = usePageIndex(month);

  const position = useSharedValue(0);
  useEffect(() => {
    position.set(withTiming(pageIndex, PAGE_TIMING));
  }, [position, pageIndex]);
  const isSwiping = useCallback(
    () =>
      Math.abs(position.get() - Math.round(position.get())) > SETTLED_FRACTION,
    [position]
  );

  /** Renders in a later task than the event that ends the swipe, so the animation starts first. */
  function scheduleMonthChange(targetMonth: YearMonth): void {
    setTimeout(() => onMonthChange(targetMonth));
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX }) => {
      position.set(
        clamp(
          position.get() - changeX / width,
          pageIndex - (previousMonth === undefined ? OVERSCROLL_FRACTION : 1),
          pageIndex + (nextMonth === undefined ? OVERSCROLL_FRACTION : 1)
        )
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const targetMonth = distance > 0 ? previousMonth : nextMonth;
      const isTurn =
        isCompleted &&
        targetMonth !== undefined &&
        Math.abs(distance) > TURN_FRACTION * width;
      const step = isTurn ? -Math.sign(distance) : 0;
      position.set(withTiming(pageIndex + step, RELEASE_TIMING));
      if (isTurn) scheduleOnRN(scheduleMonthChange, targetMonth);
    });

  return (
    <SwipeStateContext value={isSwiping}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1 overflow-hidden">
          {[previousMonth, month, nextMonth].map(
            (pageMonth, index) =>
              pageMonth !== undefined && (
                <PageSlot
                  key={pageMonth}
                  pageIndex={pageIndex + index - 1}
                  position={position}
                  width={width}
                >
                  <MonthPage
                    month={pageMonth}
                    months={months}
                    isVisible={pageMonth === month}
                    onMonthChange={onMonthChange}
                  />
                </PageSlot>
              )
          )}
        </View>
      </GestureDetector>
    </SwipeStateContext>
  );
}

interface PageSlotProps {
  pageIndex: number;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function PageSlot({ pageIndex, position, width, children }: PageSlotProps) {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}
