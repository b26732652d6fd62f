import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { PagerState } from '../model/use-pager-state';
import { PAGE_GAP, usePanGesture } from '../model/use-pan-gesture';
import { usePhoto } from '../model/use-photo';
import type { PhotoSequence } from '../model/use-photo-sequence';
import { MAX_TAP_DISTANCE, useZoomGestures } from '../model/use-zoom-gestures';
import { fitSize } from '../model/zoom-geometry';
import { PhotoPage } from './photo-page';

interface PhotoPagerProps {
  sequence: PhotoSequence;
  pager: PagerState;
  onTap(): void;
  onDismiss(): void;
}

/** Mounts only the current photo and its two neighbors. */
export function PhotoPager({
  sequence: { assetIds, currentIndex, selectIndex },
  pager,
  onTap,
  onDismiss,
}: PhotoPagerProps) {
  const viewport = useSafeAreaFrame();
  const pageCount = assetIds.length;
  const firstIndex = Math.max(currentIndex - 1, 0);
  const lastIndex = Math.min(currentIndex + 1, pageCount - 1);
  const imageSize = fitSize(usePhoto(assetIds[currentIndex]), viewport);
  // Loaded ahead, so that the caption and the note change together with the page.
  usePhoto(assetIds[firstIndex]);
  usePhoto(assetIds[lastIndex]);

  const pan = usePanGesture(pager, {
    imageSize,
    viewport,
    pageCount,
    onIndexChange: selectIndex,
    onDismiss,
  });
  const { pinch, doubleTap } = useZoomGestures(pager, imageSize, viewport);
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(onTap);
  const gesture = Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    Gesture.Exclusive(doubleTap, tap)
  );

  const { dismissProgress } = pager;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - dismissProgress.get(),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View className="flex-1 bg-backdrop" />
        </Animated.View>
        {range(firstIndex, lastIndex + 1).map((index) => (
          <PhotoPage
            key={assetIds[index]}
            assetId={assetIds[index]}
            index={index}
            pageCount={pageCount}
            pageWidth={viewport.width + PAGE_GAP}
            isCurrent={index === currentIndex}
            pager={pager}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
