/** A long computation that yields after every few milliseconds of work. */
export type SlicedTask<Result> = Generator<void, Result, void>;

const SLICE_DURATION_MS = 16;

/** Runs `task` without interruption, for scripts and tests. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/**
 * Returns a function to await between units of work. It yields to the event loop, so that input
 * and rendering proceed, once `SLICE_DURATION_MS` has passed since it last did.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}

/** Runs `task` without blocking the JavaScript thread. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  yieldIfDue = createTimeSlicer()
): Promise<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    await yieldIfDue();
  }
}
