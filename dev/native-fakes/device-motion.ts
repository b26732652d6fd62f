import { createEventSource } from './event-source';

const GRAVITY = 9.80665;

/** `DeviceMotion` of expo-sensors. */
export function createFakeDeviceMotion() {
  const events = createEventSource<object>();
  let updateIntervalMs = 100;
  let timestamp = 0;
  return {
    ...events,
    setUpdateInterval(intervalMs: number) {
      updateIntervalMs = intervalMs;
    },
    /** Emits one sample. A pitch of 90° is upright; a positive roll lowers the right edge. */
    emitPose(
      rollDegrees: number,
      pitchDegrees: number,
      acceleration = { x: 0, y: 0, z: 0 }
    ) {
      const roll = (rollDegrees * Math.PI) / 180;
      const pitch = (pitchDegrees * Math.PI) / 180;
      timestamp += updateIntervalMs / 1000;
      events.emitEvent({
        acceleration: { ...acceleration, timestamp },
        accelerationIncludingGravity: {
          x: acceleration.x + GRAVITY * Math.sin(roll),
          y: acceleration.y - GRAVITY * Math.cos(roll) * Math.sin(pitch),
          z: acceleration.z - GRAVITY * Math.cos(roll) * Math.cos(pitch),
          timestamp,
        },
      });
    },
  };
}
