import clamp from 'lodash/clamp';

import type { MotionSensor } from '@/shared/ports';

/** Reports the pointer's offset from the center of the window as tilt. */
export const pointerMotionSensor: MotionSensor = {
  subscribeToTilt(listener) {
    const reportTilt = ({ clientX, clientY }: PointerEvent) =>
      listener({
        x: clamp((2 * clientX) / window.innerWidth - 1, -1, 1),
        y: clamp((2 * clientY) / window.innerHeight - 1, -1, 1),
      });
    window.addEventListener('pointermove', reportTilt);
    return () => window.removeEventListener('pointermove', reportTilt);
  },
};
