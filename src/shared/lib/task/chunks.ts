import type { SlicedTask } from './sliced-task';

/** Calls `processRange` for consecutive index ranges (`end` exclusive), and yields after each. */
export function* forEachChunk(
  itemCount: number,
  processRange: (start: number, end: number) => void,
  chunkSize = 2000
): SlicedTask<void> {
  for (let start = 0; start < itemCount; start += chunkSize) {
    processRange(start, Math.min(start + chunkSize, itemCount));
    yield;
  }
}
