import { useStore } from 'zustand';

import { createRequiredContext } from '@/shared/lib/context';

import type { TripStore } from '../model/trip-store';
import type { Trip } from '../model/types';
import type { TripRepository } from './trip-repository';

export const [TripRepositoryContext, useTripRepository] =
  createRequiredContext<TripRepository>('TripRepositoryContext');

const [TripStoreContext, useTripStore] =
  createRequiredContext<TripStore>('TripStoreContext');
export { TripStoreContext };

export function useTrips(): readonly Trip[] {
  return useStore(useTripStore(), (state) => state.trips);
}
