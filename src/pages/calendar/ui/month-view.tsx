import isEqual from 'lodash/isEqual';
import {
  memo,
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import type { Trip } from '@/entities/trip';
import { useIsScanPending } from '@/features/scan-library';
import { useIsAnimationEnabled } from '@/shared/ui';

import {
  AnimationContext,
  useCalendar,
  useTripsByMonth,
  UrgentRenderContext,
} from '../model/calendar-context';
import { SECTION_GAP } from '../model/month-metrics';
import { useIncrementalCount } from '../model/use-incremental-count';
import type { YearMonth } from '../model/year-month';
import { MonthBanner } from './month-banner';
import { MonthGrid } from './month-grid';
import { MonthTitle } from './month-title';

interface MonthViewProps {
  month: YearMonth;
  isVisible: boolean;
}

/** A month's title, banner and grid, as high as `getMonthHeight`. It animates only while visible, and not during a scan. */
export function MonthView({ month, isVisible }: MonthViewProps) {
  const isScanPending = useIsScanPending();
  const isAnimated = useDeferredValue(
    useIsAnimationEnabled() && isVisible && !isScanPending
  );
  const trips = useTripsByMonth().get(month) ?? [];
  // Scan progress would keep restarting a time-sliced render of a visible month.
  const [wasVisibleOnMount] = useState(isVisible);
  const isUrgent = wasVisibleOnMount || (isVisible && isScanPending);
  const [isIncremental] = useState(!isVisible || isScanPending);
  const [isMounted, setIsMounted] = useState(!isIncremental);
  const urgentFrameCount = useIncrementalCount(isUrgent && !isMounted ? 1 : 0);
  if (urgentFrameCount > 0 && !isMounted) setIsMounted(true);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return (
    <UrgentRenderContext value={isUrgent}>
      <AnimationContext value={isAnimated}>
        {isMounted && (
          <MonthContent
            month={month}
            trips={trips}
            isIncremental={isIncremental}
          />
        )}
      </AnimationContext>
    </UrgentRenderContext>
  );
}

/** Compares `trips` by value, because each detection creates new objects for unchanged trips. */
const MonthContent = memo(function MonthContent({
  month,
  trips,
  isIncremental,
}: {
  month: YearMonth;
  trips: readonly Trip[];
  isIncremental: boolean;
}) {
  const { metrics } = useCalendar();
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
      <MonthGrid month={month} trips={trips} isIncremental={isIncremental} />
    </View>
  );
}, isEqual);
