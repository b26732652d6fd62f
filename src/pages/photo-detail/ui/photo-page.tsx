import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/shared/ui';

import type { PagerState } from '../model/use-pager-state';
import { ImageLayer } from './image-layer';

const PLACEHOLDER_RESOLUTION = 0.25;
const ZOOM_RESOLUTION = 3;

interface PhotoPageProps {
  assetId: string;
  index: number;
  pageCount: number;
  /** Includes the gap to the next page. */
  pageWidth: number;
  isCurrent: boolean;
  pager: PagerState;
}

export const PhotoPage = memo(function PhotoPage({
  assetId,
  index,
  pageCount,
  pageWidth,
  isCurrent,
  pager: { position, transformedIndex, offsetX, offsetY, scale },
}: PhotoPageProps) {
  const { t } = useTranslation('photoDetail');
  const [hasFailed, setHasFailed] = useState(false);
  const [hasZoomed, setHasZoomed] = useState(false);

  const style = useAnimatedStyle(() => {
    const pageX = (index - position.get()) * pageWidth;
    const isTransformed = transformedIndex.get() === index;
    return {
      transform: [
        { translateX: pageX + (isTransformed ? offsetX.get() : 0) },
        { translateY: isTransformed ? offsetY.get() : 0 },
        { scale: isTransformed ? scale.get() : 1 },
      ],
    };
  });
  useAnimatedReaction(
    () => transformedIndex.get() === index && scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed && !wasZoomed) scheduleOnRN(setHasZoomed, true);
    }
  );

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('imageLabel', { position: index + 1, total: pageCount })}
      aria-hidden={!isCurrent}
      testID={`photo-page-${assetId}`}
      style={[StyleSheet.absoluteFill, style]}
    >
      <ImageLayer
        assetId={assetId}
        size="thumbnail"
        resolution={PLACEHOLDER_RESOLUTION}
      />
      <ImageLayer
        assetId={assetId}
        size="full"
        resolution={1}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
      />
      {/* Takes tens of megabytes, so it waits for a zoom. */}
      {hasZoomed && isCurrent && (
        <ImageLayer
          assetId={assetId}
          size="full"
          resolution={ZOOM_RESOLUTION}
        />
      )}
      {hasFailed && (
        <View className="m-auto max-w-[80%] rounded-control bg-backdrop/70 px-4 py-2">
          <Text size="footnote" color="surface" className="text-center">
            {t('loadFailed')}
          </Text>
        </View>
      )}
    </Animated.View>
  );
});
