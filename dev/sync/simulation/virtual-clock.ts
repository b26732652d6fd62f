import { setImmediate as flushPromises } from 'node:timers/promises';

import minBy from 'lodash/minBy';

import type { Clock } from '@/shared/ports';

export interface VirtualClock extends Clock {
  /** Fires the timers that fall due, in order, and settles promises after each. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createVirtualClock(): VirtualClock {
  const timers = new Set<{ dueMs: number; callback(): void }>();
  let nowMs = Date.UTC(2026, 4, 10, 12);
  return {
    getNowMs: () => nowMs,
    scheduleTimeout(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (;;) {
        await flushPromises();
        const timer = minBy([...timers], ({ dueMs }) => dueMs);
        if (!timer || timer.dueMs > endMs) break;
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
      }
      nowMs = endMs;
    },
  };
}
