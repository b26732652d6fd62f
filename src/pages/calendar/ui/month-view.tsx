import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import { useIsAnimationEnabled } from '@/shared/ui';

import { AnimationContext, useCalendar } from '../model/calendar-context';
import { SECTION_GAP } from '../model/month-metrics';
import type { YearMonth } from '../model/year-month';
import { MonthBanner } from './month-banner';
import { MonthGrid } from './month-grid';
import { MonthTitle } from './month-title';

const NO_TRIPS: readonly Trip[] = [];

interface MonthViewProps {
  month: YearMonth;
  isVisible: boolean;
}

/** A month's title, banner and grid, as high as `getMonthHeight`. It animates only while visible. */
export function MonthView({ month, isVisible }: MonthViewProps) {
  const isAnimated = useDeferredValue(useIsAnimationEnabled() && isVisible);
  // An off-screen month mounts in time slices.
  const isMounted = useDeferredValue(true, isVisible);
  return (
    <AnimationContext value={isAnimated}>
      {isMounted && <MonthContent month={month} />}
    </AnimationContext>
  );
}

const MonthContent = memo(function MonthContent({
  month,
}: {
  month: YearMonth;
}) {
  const { metrics, tripsByMonth } = useCalendar();
  const trips = tripsByMonth.get(month) ?? NO_TRIPS;
  return (
    <View testID="month" className="items-center">
      <MonthTitle month={month} />
      {metrics.showsBanner && (
        <View
          style={{
            width: metrics.contentWidth,
            height: metrics.bannerHeight,
            marginBottom: SECTION_GAP,
          }}
        >
          <MonthBanner month={month} trips={trips} />
        </View>
      )}
      <MonthGrid month={month} trips={trips} />
    </View>
  );
});
