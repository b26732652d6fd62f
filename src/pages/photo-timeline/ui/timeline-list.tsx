import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { TripDay } from '@/entities/trip';
import { SCREEN_MARGIN } from '@/shared/config';
import type { LocalDate } from '@/shared/lib/date';
import { useStackNavigation } from '@/shared/navigation';

import {
  computeRowOffsets,
  computeTimelineLayout,
} from '../model/timeline-layout';
import { buildTimelineRows, type TimelineRow } from '../model/timeline-rows';
import { listAssetIds } from '../model/trip-timeline';
import { TimelineRowView } from './timeline-row-view';

/** Keeps the note's counter and error message, which are below the caret, above the keyboard. */
const KEYBOARD_CLEARANCE = 140;
/** In screen heights. */
const WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 7;
const BATCH_ROW_COUNT = 4;

interface TimelineListProps {
  days: readonly TripDay[];
  /** Numbers the days from this date. */
  tripStartDate?: LocalDate;
  header?: ReactElement;
}

function renderScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />
  );
}

/**
 * A FlatList, because its rows paint in order, as a subject that overlaps the previous row requires,
 * and are never recycled.
 */
export function TimelineList({
  days,
  tripStartDate,
  header,
}: TimelineListProps) {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const [noteHeights, setNoteHeights] = useState<
    Partial<Record<string, number>>
  >({});
  const layout = useMemo(() => computeTimelineLayout(width), [width]);
  const rows = useMemo(() => buildTimelineRows(days), [days]);
  const offsets = useMemo(
    () => computeRowOffsets(rows, layout, noteHeights),
    [rows, layout, noteHeights]
  );

  const openPhoto = useCallback(
    (initialAssetId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PhotoDetail', {
        assetIds: listAssetIds(days),
        initialAssetId,
      });
    },
    [navigation, days]
  );
  const recordNoteHeight = useCallback(
    (rowKey: string, height: number) =>
      setNoteHeights((heights) =>
        height === (heights[rowKey] ?? layout.rowHeights.note)
          ? heights
          : { ...heights, [rowKey]: height }
      ),
    [layout]
  );
  const renderRow = useCallback(
    ({ item }: { item: TimelineRow }) => (
      <TimelineRowView
        row={item}
        layout={layout}
        tripStartDate={tripStartDate}
        onOpenPhoto={openPhoto}
        onNoteLayout={recordNoteHeight}
      />
    ),
    [layout, tripStartDate, openPhoto, recordNoteHeight]
  );

  return (
    <FlatList
      testID="timeline"
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_rows, index) => ({
        index,
        offset: offsets[index],
        length: offsets[index + 1] - offsets[index],
      })}
      ListHeaderComponent={header}
      renderScrollComponent={renderScrollView}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      // Android's default would clip the subjects and take the focus from a note.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + 2 * SCREEN_MARGIN,
      }}
    />
  );
}
