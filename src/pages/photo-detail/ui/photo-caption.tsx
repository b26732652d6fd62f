import type { PhotoRef } from '@/entities/photo';
import { useLocale } from '@/shared/i18n';
import { Text } from '@/shared/ui';

import { usePlaceName } from '../model/use-place-name';

export function PhotoCaption({ photo }: { photo: PhotoRef }) {
  const { formatDate, formatTime } = useLocale();
  const placeName = usePlaceName(photo);
  return (
    <>
      <Text
        role="heading"
        size="heading"
        weight="bold"
        color="surface"
        numberOfLines={2}
        className="text-center"
      >
        {placeName}
      </Text>
      <Text size="footnote" color="separator-strong" className="text-center">
        {`${formatDate(photo.localDate)} · ${formatTime(photo.takenAtMs, photo.tzId)}`}
      </Text>
    </>
  );
}
