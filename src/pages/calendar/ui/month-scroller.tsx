import { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/shared/i18n';
import { useTabBarInset } from '@/shared/ui';

import { layOutMonth } from '../model/band-layout';
import { useCalendar, useTripsByMonth } from '../model/calendar-context';
import { getMonthHeight } from '../model/month-metrics';
import type { MonthSelectionProps, YearMonth } from '../model/year-month';
import { getInertProps } from './inert-props';
import { MonthView } from './month-view';
import { PinnedTitle } from './pinned-title';
import { useAnchoredScroll, type MonthFrame } from './use-anchored-scroll';

function useMonthFrames(months: readonly YearMonth[]): MonthFrame[] {
  const { metrics } = useCalendar();
  const tripsByMonth = useTripsByMonth();
  const { firstWeekday } = useLocale();
  return useMemo(() => {
    const frames: MonthFrame[] = [];
    let top = 0;
    for (const month of months) {
      const trips = tripsByMonth.get(month) ?? [];
      const weeks = layOutMonth(month, trips, firstWeekday);
      const height = getMonthHeight(weeks, metrics);
      frames.push({ month, top, height });
      top += height;
    }
    return frames;
  }, [months, tripsByMonth, firstWeekday, metrics]);
}

/** A vertical list that renders the visible months and one more on each side. */
export function MonthScroller({
  months,
  month,
  onMonthChange,
}: MonthSelectionProps) {
  const frames = useMonthFrames(months);
  const lastFrame = frames[frames.length - 1];
  const viewportHeight = useWindowDimensions().height - useSafeAreaInsets().top;
  const tabBarInset = useTabBarInset();
  // The last month can scroll to the top.
  const contentHeight =
    lastFrame.top + Math.max(lastFrame.height + tabBarInset, viewportHeight);
  const { firstMonth, lastMonth, isTitlePinned, scrollProps } =
    useAnchoredScroll({
      frames,
      contentHeight,
      viewportHeight,
      month,
      onMonthChange,
    });

  const isVisible = (candidate: YearMonth | undefined) =>
    candidate !== undefined &&
    candidate >= firstMonth &&
    candidate <= lastMonth;
  const renderedFrames = frames.filter(
    (frame, index) =>
      isVisible(frame.month) ||
      isVisible(months[index - 1]) ||
      isVisible(months[index + 1])
  );

  return (
    <View className="flex-1">
      <ScrollView
        testID="month-scroller"
        contentContainerStyle={{ height: contentHeight }}
        showsVerticalScrollIndicator={false}
        scrollsToTop={false}
        {...scrollProps}
      >
        {renderedFrames.map(({ month: frameMonth, ...frame }) => (
          <View
            key={frameMonth}
            className="absolute inset-x-0"
            style={frame}
            {...getInertProps(!isVisible(frameMonth))}
          >
            <MonthView month={frameMonth} isVisible={isVisible(frameMonth)} />
          </View>
        ))}
      </ScrollView>
      {isTitlePinned && <PinnedTitle month={firstMonth} />}
    </View>
  );
}
