import {
  createRequiredContext,
  createStoreContext,
} from '@/shared/lib/context';

import type { TripState } from '../model/trip-store';
import type { Trip } from '../model/types';
import type { TripRepository } from './trip-repository';

export const [TripRepositoryContext, useTripRepository] =
  createRequiredContext<TripRepository>('TripRepositoryContext');

const [TripStoreContext, useTripStore] =
  createStoreContext<TripState>('TripStoreContext');
export { TripStoreContext };

export function useTrips(): readonly Trip[] {
  return useTripStore((state) => state.trips);
}
