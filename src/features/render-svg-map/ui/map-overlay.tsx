import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { WorldPoint } from '@/shared/lib/geo';

import { toScreenPoint } from '../model/camera';
import type { MapView } from './use-camera';

const WIDTH = 240;
const HEIGHT = 120;

export const overlayStyles = StyleSheet.create({
  /** Centers its content on the view's origin. It has a size because text wraps to its parent. */
  centered: {
    position: 'absolute',
    left: -WIDTH / 2,
    top: -HEIGHT / 2,
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    // In a browser Reanimated inlines the style, where 'box-none' is not valid CSS. Touchable children opt back in.
    pointerEvents: Platform.OS === 'web' ? 'none' : 'box-none',
  },
});

/** Keeps `children` centered on the world point `x`, `y`, at a constant size. */
export function MapOverlay({
  camera,
  size,
  x,
  y,
  children,
}: MapView & WorldPoint & { children: ReactNode }) {
  const style = useAnimatedStyle(() => {
    const position = toScreenPoint(camera.get(), size, { x, y });
    return {
      transform: [{ translateX: position.x }, { translateY: position.y }],
    };
  });
  return (
    <Animated.View style={[overlayStyles.centered, style]}>
      {children}
    </Animated.View>
  );
}
