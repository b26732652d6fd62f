import type { Clock } from '@/shared/ports';

/** Runs `task`, which must not reject, one call at a time. It reads no wall-clock time, which can jump. */
export function createTaskScheduler(clock: Clock, task: () => Promise<void>) {
  let isEnabled = false;
  let isRunning = false;
  let isRequested = false;
  let timer: { delayMs: number; cancel(): void } | null = null;
  let cancelSuspension: (() => void) | null = null;

  function cancelTimer(): void {
    timer?.cancel();
    timer = null;
  }

  function runIfRequested(): void {
    if (!isRequested || !isEnabled || isRunning || cancelSuspension) return;
    cancelTimer();
    isRequested = false;
    isRunning = true;
    void task().finally(() => {
      isRunning = false;
      runIfRequested();
    });
  }

  /** Runs now, or once after the current run or suspension. */
  function requestRun(): void {
    isRequested = true;
    runIfRequested();
  }

  /** Keeps a pending timer with the same or a shorter delay. */
  function scheduleRun(delayMs: number): void {
    if (!isEnabled || (timer && timer.delayMs <= delayMs)) return;
    cancelTimer();
    timer = { delayMs, cancel: clock.scheduleTimeout(requestRun, delayMs) };
  }

  /** Defers every request for `durationMs`, then runs. */
  function suspendRuns(durationMs: number): void {
    if (!isEnabled) return;
    cancelSuspension = clock.scheduleTimeout(() => {
      cancelSuspension = null;
      requestRun();
    }, durationMs);
  }

  function setEnabled(value: boolean): void {
    isEnabled = value;
    cancelTimer();
    cancelSuspension?.();
    cancelSuspension = null;
  }

  return { requestRun, scheduleRun, suspendRuns, setEnabled };
}
