import { createContext } from 'react';

import { createRequiredContext } from '@/shared/lib/context';
import type { LocalDate } from '@/shared/lib/date';

import type { TripsByMonth } from './band-layout';
import type { CrossfadeTimer } from './crossfade-timer';
import type { MonthMetrics } from './month-metrics';
import type { YearMonth } from './year-month';

/** What all months share. It omits the selected month, so that paging renders no month again. */
interface CalendarData {
  crossfadeTimer: CrossfadeTimer;
  metrics: MonthMetrics;
  noteDates: ReadonlySet<LocalDate>;
  today: LocalDate;
  openPicker(month: YearMonth): void;
}

export const [CalendarContext, useCalendar] =
  createRequiredContext<CalendarData>('CalendarContext');

/** Separate from `CalendarContext`, because a scan replaces the trips many times. */
export const [TripsByMonthContext, useTripsByMonth] =
  createRequiredContext<TripsByMonth>('TripsByMonthContext');

/** False when the enclosing month should render in time slices. */
export const UrgentRenderContext = createContext(false);

/** True while the enclosing month may run looping animation. */
export const AnimationContext = createContext(false);
