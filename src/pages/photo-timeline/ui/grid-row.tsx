import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useNoteStore } from '@/entities/note';
import { PhotoImage } from '@/entities/photo';
import { RADII } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { Touchable } from '@/shared/ui';

import { GRID_GAP, type TimelineLayout } from '../model/timeline-layout';
import { COLUMN_COUNT, type PhotoGroup } from '../model/timeline-rows';
import { useGroupPhotos } from '../model/use-group-photos';
import { FavoriteMark, NoteMark } from './photo-marks';

interface GridRowProps {
  group: PhotoGroup;
  rowIndex: number;
  layout: TimelineLayout;
  onOpenPhoto(assetId: string): void;
}

/** Rounds the corners of cell `index` that touch no other cell, so that the grid reads as one card. */
function getCornerStyle(index: number, cellCount: number): ViewStyle {
  const isTop = index < COLUMN_COUNT;
  const isBottom = index + COLUMN_COUNT >= cellCount;
  const isLeft = index % COLUMN_COUNT === 0;
  const isRight = (index + 1) % COLUMN_COUNT === 0 || index === cellCount - 1;
  const getRadius = (isOuter: boolean) => (isOuter ? RADII.container : 0);
  return {
    borderTopLeftRadius: getRadius(isTop && isLeft),
    borderTopRightRadius: getRadius(isTop && isRight),
    borderBottomLeftRadius: getRadius(isBottom && isLeft),
    borderBottomRightRadius: getRadius(isBottom && isRight),
  };
}

export function GridRow({
  group,
  rowIndex,
  layout,
  onOpenPhoto,
}: GridRowProps) {
  const { t } = useTranslation('timeline');
  const date = useLocale().formatDate(group.day.localDate, 'monthDay');
  const firstIndex = rowIndex * COLUMN_COUNT;
  const assetIds = group.assetIds.slice(firstIndex, firstIndex + COLUMN_COUNT);
  const photos = useGroupPhotos(group);
  const annotatedIds = useNoteStore(
    useShallow((state) =>
      assetIds.filter((assetId) => state.photoNotes.has(assetId))
    )
  );

  function renderCell(assetId: string, columnIndex: number) {
    const index = firstIndex + columnIndex;
    const hasNote = annotatedIds.includes(assetId);
    const isFavorite = photos?.some(
      (photo) => photo.assetId === assetId && photo.isFavorite
    );
    const labels = [
      t('photoLabel', {
        position: group.startIndex + index + 1,
        total: group.day.assetIds.length,
        date,
      }),
      isFavorite && t('favoriteMark'),
      hasNote && t('noteMark'),
    ];
    return (
      <Touchable
        key={assetId}
        testID={`thumbnail-${assetId}`}
        aria-label={labels.filter(Boolean).join(', ')}
        onPress={() => onOpenPhoto(assetId)}
        className="overflow-hidden bg-separator"
        style={{
          width: layout.cellWidth,
          height: layout.cellHeight,
          ...getCornerStyle(index, group.assetIds.length),
        }}
      >
        <PhotoImage assetId={assetId} size="thumbnail" />
        {isFavorite && <FavoriteMark className="bottom-2 left-2" />}
        {hasNote && <NoteMark className="right-2 top-2" />}
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row"
      style={{ gap: GRID_GAP, height: layout.rowHeights.grid }}
    >
      {assetIds.map(renderCell)}
    </View>
  );
}
