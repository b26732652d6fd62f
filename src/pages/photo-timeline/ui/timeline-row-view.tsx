import { memo } from 'react';
import { View } from 'react-native';

import { NoteEditor } from '@/features/edit-note';
import type { LocalDate } from '@/shared/lib/date';

import type { TimelineLayout } from '../model/timeline-layout';
import type { TimelineRow } from '../model/timeline-rows';
import { DayBanner, GroupBanner } from './banner-row';
import { GridRow } from './grid-row';

interface TimelineRowViewProps {
  row: TimelineRow;
  layout: TimelineLayout;
  tripStartDate?: LocalDate;
  onOpenPhoto(assetId: string): void;
  onNoteLayout(rowKey: string, height: number): void;
}

export const TimelineRowView = memo(function TimelineRowView({
  row,
  tripStartDate,
  onNoteLayout,
  ...props
}: TimelineRowViewProps) {
  switch (row.type) {
    case 'dayBanner':
      return (
        <DayBanner {...props} group={row.group} tripStartDate={tripStartDate} />
      );
    case 'groupBanner':
      return <GroupBanner {...props} group={row.group} />;
    case 'grid':
      return <GridRow {...props} group={row.group} rowIndex={row.rowIndex} />;
    case 'note':
      return (
        <View
          className="pt-2"
          onLayout={(event) =>
            onNoteLayout(row.key, event.nativeEvent.layout.height)
          }
        >
          <NoteEditor target={{ type: 'day', localDate: row.day.localDate }} />
        </View>
      );
  }
});
