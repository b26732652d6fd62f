import { forEachChunk } from './chunks';
import { runInSlices, runToCompletion } from './sliced-task';

afterEach(() => jest.useRealTimers());

test('forEachChunk covers every index once, with a shorter last chunk', () => {
  const ranges = [];
  runToCompletion(
    forEachChunk(5, (start, end) => ranges.push(`${start}-${end}`), 2)
  );
  expect(ranges).toEqual(['0-2', '2-4', '4-5']);
});

test('runInSlices waits for the event loop once a slice has elapsed, then returns the result', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  let stepCount = 0;
  function* countSteps() {
    while (++stepCount < 10) {
      jest.advanceTimersByTime(5);
      yield;
    }
    return 'result';
  }
  const promise = runInSlices(countSteps());
  await new Promise(setImmediate);
  expect(stepCount).toBe(4);
  await jest.runAllTimersAsync();
  expect(await promise).toBe('result');
});

test('runInSlices rejects when the task throws', async () => {
  const task = forEachChunk(1, () => {
    throw new Error('step failed');
  });
  await expect(runInSlices(task)).rejects.toThrow('step failed');
});
