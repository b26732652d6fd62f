import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNoteStore } from '@/entities/note';
import { PhotoBanner, usePhotoQuery } from '@/entities/photo';
import { usePlaceLabels } from '@/entities/region';
import { useLocale } from '@/shared/i18n';
import { toEpochDay, type LocalDate } from '@/shared/lib/date';
import { Touchable } from '@/shared/ui';

import { selectBannerPhoto } from '../model/banner-photo';
import {
  DAY_GAP,
  GRID_GAP,
  type TimelineLayout,
} from '../model/timeline-layout';
import type { PhotoGroup } from '../model/timeline-rows';
import { useGroupPhotos } from '../model/use-group-photos';
import { NoteMark } from './photo-marks';

/** The share of a thumbnail's height that a subject may cover. */
const THUMBNAIL_OVERLAP = 0.5;

interface GroupBannerProps {
  group: PhotoGroup;
  layout: TimelineLayout;
  onOpenPhoto(assetId: string): void;
}

interface BannerButtonProps extends GroupBannerProps {
  label: string;
  overflowHeight: number;
  title?: string;
  subtitle?: string;
}

function BannerButton({
  group,
  layout: { contentWidth, bannerHeight },
  onOpenPhoto,
  label,
  ...bannerProps
}: BannerButtonProps) {
  const photos = useGroupPhotos(group);
  const style = { height: bannerHeight, marginBottom: GRID_GAP };
  if (!photos?.length)
    return <View className="rounded-container bg-separator" style={style} />;

  const photo = selectBannerPhoto(photos);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onOpenPhoto(photo.assetId)}
      style={style}
    >
      <PhotoBanner
        photo={photo}
        width={contentWidth}
        height={bannerHeight}
        {...bannerProps}
      />
    </Touchable>
  );
}

/** Interrupts a long grid. Its subject extends over the thumbnails above. */
export function GroupBanner(props: GroupBannerProps) {
  const { t } = useTranslation('timeline');
  const { formatDate } = useLocale();
  return (
    <BannerButton
      {...props}
      label={t('bannerLabel', {
        date: formatDate(props.group.day.localDate, 'monthDay'),
      })}
      overflowHeight={props.layout.cellHeight * THUMBNAIL_OVERLAP}
    />
  );
}

/** Opens a day, with its date, its number within the trip, and its cities. */
export function DayBanner({
  tripStartDate,
  ...props
}: GroupBannerProps & { tripStartDate?: LocalDate }) {
  const { localDate, assetIds } = props.group.day;
  const { t } = useTranslation('timeline');
  const { formatDate } = useLocale();
  const { getCityName } = usePlaceLabels();
  const hasNote = useNoteStore((state) => state.dayNotes.has(localDate));
  const { data: cityIds = [] } = usePhotoQuery(
    // The first photo and the count identify a day's list, which can be too long to hash.
    ['dayCityIds', assetIds[0], assetIds.length],
    (repository) => repository.listCityIds(assetIds)
  );

  const title = formatDate(localDate, 'weekdayMonthDay');
  const details = [
    tripStartDate &&
      t('dayNumber', {
        dayNumber: toEpochDay(localDate) - toEpochDay(tripStartDate) + 1,
      }),
    ...new Set(cityIds.map(getCityName)),
  ].filter(Boolean);

  return (
    <View style={{ marginTop: DAY_GAP }}>
      <BannerButton
        {...props}
        label={[title, ...details, hasNote && t('noteMark')]
          .filter(Boolean)
          .join(', ')}
        overflowHeight={DAY_GAP - GRID_GAP}
        title={title}
        subtitle={details.join(' · ') || undefined}
      />
      {hasNote && <NoteMark className="right-2.5 top-2.5" />}
    </View>
  );
}
