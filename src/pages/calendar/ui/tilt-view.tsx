import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAdapters } from '@/shared/dependencies';

const MAX_ANGLE_DEGREES = 6;
const PERSPECTIVE = 900;
/** Interpolates between sensor samples. */
const SMOOTHING = { duration: 200, easing: Easing.out(Easing.quad) };

interface TiltViewProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Rotates its children in 3D with the device. The sensor runs only while `isEnabled`. */
export function TiltView({ isEnabled, children }: TiltViewProps) {
  const { motionSensor } = useAdapters();
  const tiltX = useSharedValue(0);
  const tiltY = useSharedValue(0);

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = motionSensor.subscribeToTilt(({ x, y }) => {
      tiltX.set(withTiming(x, SMOOTHING));
      tiltY.set(withTiming(y, SMOOTHING));
    });
    return () => {
      unsubscribe();
      tiltX.set(0);
      tiltY.set(0);
    };
  }, [isEnabled, motionSensor, tiltX, tiltY]);

  const style = useAnimatedStyle(() => ({
    transform: [
      { perspective: PERSPECTIVE },
      { rotateX: `${(-tiltY.get() * MAX_ANGLE_DEGREES).toFixed(2)}deg` },
      { rotateY: `${(tiltX.get() * MAX_ANGLE_DEGREES).toFixed(2)}deg` },
    ],
  }));
  return (
    <Animated.View testID="banner-tilt" style={style}>
      {children}
    </Animated.View>
  );
}
