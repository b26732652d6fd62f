import { createStore } from 'zustand/vanilla';

import type { Trip } from './types';

export interface TripState {
  /** In order of first photo, flown-over trips included. */
  trips: readonly Trip[];
}

export type TripStore = ReturnType<typeof createTripStore>;

export function createTripStore() {
  return createStore<TripState>(() => ({ trips: [] }));
}
