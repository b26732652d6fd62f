import { systemClock } from '@/app/adapters';

import { createVirtualClock } from '../../dev/sync/simulation/virtual-clock';

afterEach(() => jest.useRealTimers());

function createSystemClock() {
  jest.useFakeTimers();
  return { ...systemClock, advanceTime: jest.advanceTimersByTimeAsync };
}

test.each([
  ['virtual stand-in', createVirtualClock],
  ['system timers', createSystemClock],
])(
  'Clock: %s fires a timeout once at its time unless it is canceled',
  async (_, createClock) => {
    const clock = createClock();
    const startMs = clock.getNowMs();
    const delaysMs = [];
    const recordDelay = () => delaysMs.push(clock.getNowMs() - startMs);
    clock.scheduleTimeout(recordDelay, 100);
    const cancelTimeout = clock.scheduleTimeout(recordDelay, 200);
    cancelTimeout();
    await clock.advanceTime(1000);
    expect(delaysMs).toEqual([100]);
  }
);
