import { memo } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/entities/photo';
import { SHADOWS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { Text } from '@/shared/ui';

/** The padding holds the badge, because a native marker receives touches only within its own size. */
export const PhotoPin = memo(function PhotoPin({
  assetId,
  photoCount,
}: {
  assetId: string;
  photoCount: number;
}) {
  const { formatNumber } = useLocale();
  return (
    <View className="p-2">
      <View
        className="rounded-control bg-surface p-0.5"
        style={{ boxShadow: SHADOWS.marker }}
      >
        <View className="h-10 w-10 overflow-hidden rounded-[10px] bg-fill-strong">
          <PhotoImage assetId={assetId} size="thumbnail" />
        </View>
      </View>
      {photoCount > 1 && (
        <View className="absolute right-0 top-0 min-w-5 items-center rounded-full border-[1.5px] border-surface bg-accent-strong px-1 py-px">
          <Text
            size="extra-small"
            weight="bold"
            color="surface"
            allowFontScaling={false}
            numberOfLines={1}
          >
            {formatNumber(photoCount)}
          </Text>
        </View>
      )}
    </View>
  );
});
