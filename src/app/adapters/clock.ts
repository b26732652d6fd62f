import type { Clock } from '@/shared/ports';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
