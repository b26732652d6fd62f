import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/shared/i18n';
import { Text, Touchable } from '@/shared/ui';

import {
  MAX_LANE_COUNT,
  type BandOverflow,
  type WeekLayout,
} from '../model/band-layout';
import { useCalendar } from '../model/calendar-context';
import {
  getBandFrame,
  getWeekHeight,
  MAX_GRID_FONT_SCALE,
} from '../model/month-metrics';
import { useCalendarNavigation } from '../model/use-calendar-navigation';
import { TripBand } from './trip-band';

const styles = StyleSheet.create({ row: { pointerEvents: 'box-none' } });

export const WeekBands = memo(function WeekBands({
  week,
}: {
  week: WeekLayout;
}) {
  const { metrics } = useCalendar();
  return (
    <View style={[styles.row, { height: getWeekHeight(week, metrics) }]}>
      {week.segments.map((segment) => (
        <TripBand
          key={segment.trips[0].id}
          segment={segment}
          laneCount={week.laneCount}
        />
      ))}
      {week.overflows.map((overflow) => (
        <OverflowButton key={overflow.localDate} {...overflow} />
      ))}
    </View>
  );
});

function OverflowButton({ localDate, columnIndex, hiddenCount }: BandOverflow) {
  const { t } = useTranslation('calendar');
  const { metrics } = useCalendar();
  const { openDay } = useCalendarNavigation();
  const date = useLocale().formatDate(localDate);
  return (
    <Touchable
      aria-label={t('hiddenTrips', { count: hiddenCount, date })}
      onPress={() => openDay(localDate)}
      className="absolute items-center justify-center rounded-full bg-fill-strong"
      style={getBandFrame(
        { columnIndex, columnCount: 1, laneIndex: MAX_LANE_COUNT },
        metrics
      )}
    >
      <Text
        size="extra-small"
        weight="semibold"
        color="foreground-secondary"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        +{hiddenCount}
      </Text>
    </Touchable>
  );
}
