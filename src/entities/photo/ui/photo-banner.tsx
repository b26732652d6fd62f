import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { COLORS, RADII } from '@/shared/config';
import { Text } from '@/shared/ui';

import { useSubjectCutout } from '../api/use-subject-cutout';
import { computeBannerCrop, type BannerSize } from '../model/banner-crop';
import type { PhotoRef } from '../model/types';
import { PhotoImage } from './photo-image';

interface PhotoBannerProps extends BannerSize {
  photo: Pick<PhotoRef, 'assetId' | 'width' | 'height'>;
  title?: string;
  subtitle?: string;
}

const FADE_DURATION_MS = 200;
const CROP_DURATION_MS = 600;
const MAX_FONT_SCALE = 1.5;
/** White text has a contrast of 4.5:1 on a white photo from 55% black. */
const SCRIM_COLORS = [
  `${COLORS.backdrop}00`,
  `${COLORS.backdrop}0D`,
  `${COLORS.backdrop}30`,
  `${COLORS.backdrop}8C`,
  `${COLORS.backdrop}AD`,
] as const;
const SCRIM_LOCATIONS = [0, 0.14, 0.3, 0.66, 1] as const;

const styles = StyleSheet.create({
  scrim: { paddingHorizontal: 14, paddingBottom: 11, paddingTop: 52 },
  overflow: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});

/**
 * A cropped photo whose subject extends past the top edge. It takes `width` × `height` in layout,
 * so its ancestors must not clip the `overflowHeight` above it.
 */
export function PhotoBanner(props: PhotoBannerProps) {
  // A recycled list cell must not show the previous photo's cut-out.
  return <BannerLayers key={props.photo.assetId} {...props} />;
}

function BannerLayers({ photo, title, subtitle, ...size }: PhotoBannerProps) {
  const { width, height, overflowHeight } = size;
  const cutout = useSubjectCutout(photo.assetId);
  const isMotionReduced = useReducedMotion();
  const crop = computeBannerCrop(photo, size, cutout?.bounds);
  // Both layers take this style, so they stay aligned while the crop moves to a late cut-out.
  const frameStyle = {
    position: 'absolute',
    left: (width - crop.width) / 2,
    top: (height - crop.height) / 2,
    width: crop.width,
    height: crop.height,
    transform: [
      { translateX: crop.translateX },
      { translateY: crop.translateY },
      { scale: crop.scale },
    ],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : CROP_DURATION_MS,
  } as const;

  return (
    <View style={{ width, height }}>
      <View className="flex-1 justify-end overflow-hidden rounded-container bg-separator">
        <Animated.View style={frameStyle}>
          {(cutout !== undefined || !isMotionReduced) && (
            <PhotoImage
              assetId={photo.assetId}
              size="full"
              transition={FADE_DURATION_MS}
            />
          )}
        </Animated.View>
        {title !== undefined && (
          <LinearGradient
            colors={SCRIM_COLORS}
            locations={SCRIM_LOCATIONS}
            style={styles.scrim}
          >
            <Text
              size="title-small"
              weight="bold"
              color="surface"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                size="footnote"
                color="surface"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </LinearGradient>
        )}
      </View>
      {/* Overlaps the photo by the corner radius, which leaves no seam at the edge. */}
      <View
        style={[
          styles.overflow,
          {
            top: -overflowHeight,
            width,
            height: overflowHeight + RADII.container,
          },
        ]}
      >
        <View style={{ top: overflowHeight }}>
          <Animated.View style={frameStyle}>
            {cutout && crop.overflowHeight > 0 && (
              <Image
                testID="subject-cutout"
                source={cutout.source}
                style={StyleSheet.absoluteFill}
                contentFit="cover"
                cachePolicy="none"
                accessibilityLabel=""
                transition={FADE_DURATION_MS}
              />
            )}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
