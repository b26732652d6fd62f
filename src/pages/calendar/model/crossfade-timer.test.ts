import range from 'lodash/range';

import { createCrossfadeTimer } from './crossfade-timer';

jest.useFakeTimers({ now: 0 });

it('ticks each day every 4 seconds from one timeout, apart from its neighbors, until unsubscribed', () => {
  const timer = createCrossfadeTimer({
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  });
  const tickTimes = range(31).map(() => []);
  const unsubscribeFunctions = tickTimes.map((times, index) =>
    timer.subscribeToTicks(index + 1, () => times.push(Date.now()))
  );

  jest.advanceTimersByTime(8000);

  expect(jest.getTimerCount()).toBe(1);
  tickTimes.forEach((times, index) => {
    expect(times).toEqual([times[0], times[0] + 4000]);
    expect(tickTimes[index + 1]).not.toEqual(times);
    expect(tickTimes[index + 7]).not.toEqual(times);
  });
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  expect(jest.getTimerCount()).toBe(0);
});
