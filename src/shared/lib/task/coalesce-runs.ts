import pLimit from 'p-limit';

/**
 * Wraps `run` so that runs never overlap. Each call resolves after a run that started after the
 * call; calls made while one is waiting share it.
 */
export function coalesceRuns(run: () => Promise<void>): () => Promise<void> {
  const enqueue = pLimit(1);
  let waitingRun: Promise<void> | null = null;
  return () =>
    (waitingRun ??= enqueue(() => {
      waitingRun = null;
      return run();
    }));
}
