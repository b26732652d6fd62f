import type { Clock } from '@/shared/ports';

const CROSSFADE_INTERVAL_MS = 4000;
const PHASE_COUNT = 16;
/** Keeps the days beside (1 apart) and below (7 apart) a day at least three phases away from it. */
const PHASE_STRIDE = 3;

export type CrossfadeTimer = ReturnType<typeof createCrossfadeTimer>;

/** One timeout for all day cells. It runs only while it has subscribers. */
export function createCrossfadeTimer(clock: Pick<Clock, 'scheduleTimeout'>) {
  const phasesByListener = new Map<() => void, number>();
  let currentPhase = 0;
  let cancelTimeout = () => {};

  function scheduleTick(): void {
    cancelTimeout = clock.scheduleTimeout(() => {
      scheduleTick();
      currentPhase = (currentPhase + 1) % PHASE_COUNT;
      phasesByListener.forEach((phase, listener) => {
        if (phase === currentPhase) listener();
      });
    }, CROSSFADE_INTERVAL_MS / PHASE_COUNT);
  }

  return {
    /** Calls `listener` every 4 seconds, staggered by `dayOfMonth`. Returns the unsubscribe function. */
    subscribeToTicks(dayOfMonth: number, listener: () => void): () => void {
      if (phasesByListener.size === 0) scheduleTick();
      phasesByListener.set(listener, (dayOfMonth * PHASE_STRIDE) % PHASE_COUNT);
      return () => {
        phasesByListener.delete(listener);
        if (phasesByListener.size === 0) cancelTimeout();
      };
    },
  };
}
