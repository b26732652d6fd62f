import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectPoint, type WorldPoint } from '@/shared/lib/geo';
import type { MapPin } from '@/shared/ports';

import { getMetersPerWorldUnit, toScreenPoint } from '../model/camera';
import { overlayStyles } from './map-overlay';
import { PIN_CIRCLE, PinIcon } from './pin-icon';
import type { MapView } from './use-camera';

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    left: 0,
    top: 0,
    backgroundColor: PIN_CIRCLE.fillColor,
    borderColor: PIN_CIRCLE.strokeColor,
    borderWidth: PIN_CIRCLE.strokeWidth,
    pointerEvents: 'none',
  },
});

interface DraggablePinProps extends MapView {
  pin: MapPin;
  /** Must keep its identity. */
  onDrop(point: WorldPoint): void;
}

export function DraggablePin({ camera, size, pin, onDrop }: DraggablePinProps) {
  const { lat, lon, radiusM, accessibilityLabel } = pin;
  const point = useSharedValue(projectPoint(pin));
  useEffect(() => point.set(projectPoint({ lat, lon })), [point, lat, lon]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('map-pin-drag')
        .minDistance(1)
        .onChange(({ changeX, changeY }) => {
          const { x, y } = point.get();
          const { resolution } = camera.get();
          point.set({
            x: x + changeX * resolution,
            y: y + changeY * resolution,
          });
        })
        .onEnd(() => scheduleOnRN(onDrop, point.get())),
    [camera, point, onDrop]
  );
  const circleStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(camera.get(), size, point.get());
    const radius =
      radiusM / getMetersPerWorldUnit(point.get()) / camera.get().resolution;
    return {
      width: 2 * radius,
      height: 2 * radius,
      borderRadius: radius,
      transform: [{ translateX: x - radius }, { translateY: y - radius }],
    };
  });
  const pinStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(camera.get(), size, point.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View
        testID="map-pin-circle"
        style={[styles.circle, circleStyle]}
      />
      <Animated.View style={[overlayStyles.centered, pinStyle]}>
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            collapsable={false}
            className="pointer-events-auto web:cursor-grab"
          >
            <PinIcon />
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}
