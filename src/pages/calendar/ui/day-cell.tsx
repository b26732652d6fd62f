import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayPreview } from '@/entities/photo';
import { useLocale } from '@/shared/i18n';
import type { LocalDate } from '@/shared/lib/date';
import { Text, Touchable } from '@/shared/ui';

import {
  CELL_GAP,
  MAX_GRID_FONT_SCALE,
  type MonthMetrics,
} from '../model/month-metrics';
import { useCalendarNavigation } from '../model/use-calendar-navigation';
import { DayThumbnail } from './day-thumbnail';

interface DayCellProps {
  localDate: LocalDate;
  /** The whole week row, so that the space around its bands also opens the day. */
  height: number;
  metrics: MonthMetrics;
  preview?: DayPreview;
  hasNote: boolean;
  isToday: boolean;
}

const NOTE_MARK_OFFSET = 16;

export const DayCell = memo(function DayCell({
  localDate,
  height,
  metrics: { dayHeight, showsPhotos },
  preview,
  hasNote,
  isToday,
}: DayCellProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatDate } = useLocale();
  const { openDay } = useCalendarNavigation();
  const dayOfMonth = Number(localDate.slice(-2));
  const hasThumbnail = showsPhotos && preview !== undefined;
  const label = compact([
    formatDate(localDate, 'full'),
    isToday && t('today'),
    preview && t('common:photoCount', { count: preview.photoCount }),
    hasNote && t('hasNote'),
  ]).join(', ');

  return (
    <Touchable
      testID={`day-${localDate}`}
      aria-label={label}
      onPress={() => openDay(localDate)}
      className="self-stretch px-px"
      style={{ height }}
    >
      {hasThumbnail && (
        <DayThumbnail
          assetIds={preview.assetIds}
          dayOfMonth={dayOfMonth}
          height={dayHeight - CELL_GAP}
        />
      )}
      <Text
        size="footnote"
        weight={hasThumbnail || isToday ? 'bold' : 'regular'}
        color={hasThumbnail || isToday ? 'surface' : 'foreground-tertiary'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        className={`absolute min-w-5 rounded-full px-[3px] py-px text-center ${showsPhotos ? 'left-[3px] top-0.5' : 'top-1 self-center'} ${isToday ? 'overflow-hidden bg-accent-strong' : ''}`}
      >
        {dayOfMonth}
      </Text>
      {hasNote && (
        <View
          testID="note-mark"
          className="absolute right-[5px] h-2.5 w-2.5 rounded-full border-[1.5px] border-surface bg-accent"
          style={{
            top: showsPhotos ? dayHeight - NOTE_MARK_OFFSET : dayHeight / 4,
          }}
        />
      )}
    </Touchable>
  );
});
