/** Deviation from the resting orientation, each axis from -1 to 1. */
export interface Tilt {
  /** Positive to the right. */
  x: number;
  /** Positive toward the bottom edge. */
  y: number;
}

export interface MotionSensor {
  /** The sensor runs only while it has subscribers. Returns the unsubscribe function. */
  subscribeToTilt(listener: (tilt: Tilt) => void): () => void;
}
