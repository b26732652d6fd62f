import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import type { Trip } from '@/entities/trip';
import { useLocale } from '@/shared/i18n';
import type { LocalDate } from '@/shared/lib/date';
import { Text } from '@/shared/ui';

import { DAYS_PER_WEEK, layOutMonth } from '../model/band-layout';
import { useCalendar } from '../model/calendar-context';
import { GridProvider, useGrid } from '../model/grid-provider';
import {
  CARD_INSET,
  getWeekHeight,
  MAX_GRID_FONT_SCALE,
} from '../model/month-metrics';
import { getMonthDate, type YearMonth } from '../model/year-month';
import { DayCell } from './day-cell';
import { WeekBands } from './week-bands';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  card: { padding: CARD_INSET - 1 },
  bands: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

interface MonthGridProps {
  month: YearMonth;
  trips: readonly Trip[];
  isIncremental: boolean;
}

/** The day cells, below a layer of bands: a band spans several cells, so no cell can contain it. */
export function MonthGrid({ month, trips, isIncremental }: MonthGridProps) {
  const { metrics } = useCalendar();
  const { columnWidth, weekdayHeight } = metrics;
  const { firstWeekday } = useLocale();
  const weeks = useMemo(
    () => layOutMonth(month, trips, firstWeekday),
    [month, trips, firstWeekday]
  );
  const height =
    weekdayHeight + sumBy(weeks, (week) => getWeekHeight(week, metrics));
  return (
    <View
      className="rounded-container border border-separator bg-surface"
      style={styles.card}
    >
      <View style={{ width: DAYS_PER_WEEK * columnWidth, height }}>
        <GridProvider month={month} weeks={weeks} isIncremental={isIncremental}>
          <DayCells month={month} firstWeekday={firstWeekday} />
        </GridProvider>
        <View style={[styles.bands, { paddingTop: weekdayHeight }]}>
          {weeks.map((week) => (
            <WeekBands key={week.dates[0]} week={week} />
          ))}
        </View>
      </View>
    </View>
  );
}

const DayCells = memo(function DayCells({
  month,
  firstWeekday,
}: {
  month: YearMonth;
  firstWeekday: number;
}) {
  return (
    <Calendar
      testID="calendar"
      current={getMonthDate(month)}
      firstDay={firstWeekday}
      hideExtraDays
      customHeader={WeekdayRow}
      dayComponent={GridDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
});

/** Hidden from screen readers, because each day's label names its weekday. */
function WeekdayRow() {
  const { weekdayHeight } = useCalendar().metrics;
  const { firstWeekday, formatWeekday } = useLocale();
  return (
    <View
      aria-hidden
      className="flex-row items-center"
      style={{ height: weekdayHeight }}
    >
      {times(DAYS_PER_WEEK, (columnIndex) => (
        <Text
          key={columnIndex}
          size="small"
          color="foreground-tertiary"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatWeekday((firstWeekday + columnIndex) % DAYS_PER_WEEK)}
        </Text>
      ))}
    </View>
  );
}

/** Selects one day's data, so that `DayCell` renders again only when that data changes. */
function GridDay({ date }: { date?: { dateString: LocalDate; day: number } }) {
  const { metrics, noteDates, today } = useCalendar();
  const { weeks, previews, cellCount, previewCount } = useGrid();
  if (!date || date.day > cellCount) return null;
  const localDate = date.dateString;
  const week = weeks.find(({ dates }) => dates.includes(localDate));
  if (!week) return null;
  return (
    <DayCell
      localDate={localDate}
      height={getWeekHeight(week, metrics)}
      metrics={metrics}
      preview={date.day <= previewCount ? previews?.[localDate] : undefined}
      hasNote={noteDates.has(localDate)}
      isToday={localDate === today}
    />
  );
}
