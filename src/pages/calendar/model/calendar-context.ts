import { createContext } from 'react';

import type { Trip } from '@/entities/trip';
import { createRequiredContext } from '@/shared/lib/context';
import type { LocalDate } from '@/shared/lib/date';

import type { CrossfadeTimer } from './crossfade-timer';
import type { MonthMetrics } from './month-metrics';
import type { YearMonth } from './year-month';

/** What all months share. It omits the selected month, so that paging renders no month again. */
interface CalendarData {
  crossfadeTimer: CrossfadeTimer;
  metrics: MonthMetrics;
  noteDates: ReadonlySet<LocalDate>;
  today: LocalDate;
  tripsByMonth: ReadonlyMap<YearMonth, readonly Trip[]>;
  openPicker(month: YearMonth): void;
}

export const [CalendarContext, useCalendar] =
  createRequiredContext<CalendarData>('CalendarContext');

/** True while the enclosing month may run looping animation. */
export const AnimationContext = createContext(false);
