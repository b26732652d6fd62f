import { useMemo, type ReactNode } from 'react';

import type { DayPreview } from '@/entities/photo';
import { createRequiredContext } from '@/shared/lib/context';
import type { LocalDate } from '@/shared/lib/date';

import { useDayPreviews } from '../api/month-queries';
import type { WeekLayout } from './band-layout';
import { useIncrementalCount } from './use-incremental-count';
import { countDays, type YearMonth } from './year-month';

const [GridContext, useGrid] = createRequiredContext<{
  weeks: readonly WeekLayout[];
  previews?: Partial<Record<LocalDate, DayPreview>>;
  /** The number of leading days whose cell is mounted, and whose preview is. */
  cellCount: number;
  previewCount: number;
}>('GridContext');
export { useGrid };

const DAYS_PER_FRAME = 3;

interface GridProviderProps {
  month: YearMonth;
  weeks: readonly WeekLayout[];
  /** Mounts the cells over several frames. Previews always mount that way. */
  isIncremental: boolean;
  children: ReactNode;
}

export function GridProvider({
  month,
  weeks,
  isIncremental,
  children,
}: GridProviderProps) {
  const previews = useDayPreviews(month);
  const dayCount = countDays(month);
  const incrementalCount = useIncrementalCount(
    isIncremental ? dayCount : 0,
    DAYS_PER_FRAME
  );
  const cellCount = isIncremental ? incrementalCount : dayCount;
  const previewCount = useIncrementalCount(
    previews ? dayCount : 0,
    DAYS_PER_FRAME
  );
  const grid = useMemo(
    () => ({ weeks, previews, cellCount, previewCount }),
    [weeks, previews, cellCount, previewCount]
  );
  return <GridContext value={grid}>{children}</GridContext>;
}
