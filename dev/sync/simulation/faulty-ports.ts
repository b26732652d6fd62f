import { SyncError, type Adapters } from '@/shared/ports';

type Ports = Pick<Adapters, 'clock' | 'storage' | 'syncStore'>;

export class SimulatedWriteError extends Error {}

export interface Faults {
  clockSkewMs: number;
  /** One-way delay of a request. */
  latencyMs: number;
  /** The process crashes at the write that follows this many. */
  writeCountUntilCrash: number;
  /** One write rejects after this many, and the process continues. */
  writeCountUntilFailure: number;
  /** While true, the process reaches neither storage nor the server. */
  hasCrashed: boolean;
}

export const NO_FAULTS: Faults = {
  clockSkewMs: 0,
  latencyMs: 0,
  writeCountUntilCrash: Infinity,
  writeCountUntilFailure: Infinity,
  hasCrashed: false,
};

/** Wraps the ports for one process. The wrappers read and update `faults` at each call. */
export function injectFaults(
  { clock, storage, syncStore }: Ports,
  faults: Faults
): Ports {
  async function guardWrite(write: () => Promise<void>) {
    if (faults.writeCountUntilCrash-- === 0) faults.hasCrashed = true;
    if (faults.hasCrashed || faults.writeCountUntilFailure-- === 0) {
      throw new SimulatedWriteError('Simulated write failure');
    }
    await write();
  }

  async function waitForLatency() {
    if (faults.latencyMs === 0) return;
    await new Promise<void>((resolve) =>
      clock.scheduleTimeout(resolve, faults.latencyMs)
    );
  }

  /** A request in flight reaches the server also after a crash. */
  async function delayRequest<Reply>(sendRequest: () => Promise<Reply>) {
    if (faults.hasCrashed) throw new SyncError('failed');
    await waitForLatency();
    return sendRequest().finally(waitForLatency);
  }

  return {
    clock: { ...clock, getNowMs: () => clock.getNowMs() + faults.clockSkewMs },
    storage: {
      ...storage,
      setItem: (key, value) => guardWrite(() => storage.setItem(key, value)),
      removeItem: (key) => guardWrite(() => storage.removeItem(key)),
    },
    syncStore: {
      ...syncStore,
      pushRecord: (record) => delayRequest(() => syncStore.pushRecord(record)),
      pullRecords: (cursor) =>
        delayRequest(() => syncStore.pullRecords(cursor)),
    },
  };
}
