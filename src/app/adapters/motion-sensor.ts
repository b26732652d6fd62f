import type { DeviceMotion, DeviceMotionMeasurement } from 'expo-sensors';
import clamp from 'lodash/clamp';

import type { MotionSensor, Tilt } from '@/shared/ports';

const UPDATE_INTERVAL_MS = 33;
/** A rotation of 20° from the resting pose is a full tilt. */
const FULL_TILT_SINE = Math.sin((20 * Math.PI) / 180);
/** The resting pose follows the current pose with this time constant. */
const RESTING_TIME_CONSTANT_S = 3;

/** A unit vector toward the ground. The x axis points to the right edge and y to the top edge. */
interface Gravity {
  x: number;
  y: number;
  z: number;
  timestampS: number;
}

/** Gravity is used instead of Euler angles, which jump when the phone is upright. */
function getGravity({
  acceleration,
  accelerationIncludingGravity: total,
}: DeviceMotionMeasurement): Gravity | null {
  // Android omits each value until its sensor has reported.
  if (!total || !acceleration) return null;
  const x = total.x - acceleration.x;
  const y = total.y - acceleration.y;
  const z = total.z - acceleration.z;
  const length = Math.hypot(x, y, z);
  if (!(length > 0)) return null;
  return {
    x: x / length,
    y: y / length,
    z: z / length,
    timestampS: total.timestamp,
  };
}

function adaptRestingPose(resting: Gravity, current: Gravity): Gravity {
  const elapsedS = current.timestampS - resting.timestampS;
  const weight = 1 - Math.exp(-elapsedS / RESTING_TIME_CONSTANT_S);
  return {
    x: resting.x + (current.x - resting.x) * weight,
    y: resting.y + (current.y - resting.y) * weight,
    z: resting.z + (current.z - resting.z) * weight,
    timestampS: current.timestampS,
  };
}

function getTilt(resting: Gravity, current: Gravity): Tilt {
  const rollSine = current.x - resting.x;
  const pitchSine = resting.z * current.y - resting.y * current.z;
  return {
    x: clamp(rollSine / FULL_TILT_SINE, -1, 1),
    y: clamp(pitchSine / FULL_TILT_SINE, -1, 1),
  };
}

export function createMotionSensor(
  deviceMotion: typeof DeviceMotion
): MotionSensor {
  const listeners = new Set<(tilt: Tilt) => void>();
  let subscription: { remove(): void } | null = null;

  function startSensor() {
    let resting: Gravity | null = null;
    deviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    return deviceMotion.addListener((measurement) => {
      const current = getGravity(measurement);
      if (!current) return;
      resting = adaptRestingPose(resting ?? current, current);
      const tilt = getTilt(resting, current);
      listeners.forEach((listener) => listener(tilt));
    });
  }

  return {
    subscribeToTilt(listener) {
      listeners.add(listener);
      subscription ??= startSensor();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        subscription?.remove();
        subscription = null;
      };
    },
  };
}
