import { createServices, loadServices, type Services } from '@/app/lifecycle';
import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import type { Adapters } from '@/shared/ports';

import type { SimulatedLibrary } from '../../dev/simulation';

/** Launches the app without screens or triggers. Calling it again with the same `adapters` is a restart. */
export async function launchServices(
  adapters: Adapters,
  regionIndex = loadBundledRegionIndex()
): Promise<Services> {
  const services = createServices(adapters, regionIndex);
  await loadServices(services);
  return services;
}

export async function storeHome(
  { preferenceStore, skipPlaceStore }: Services,
  { home, skipPlaces }: Pick<SimulatedLibrary, 'home' | 'skipPlaces'>
): Promise<void> {
  await preferenceStore.getState().updatePreferences(home);
  for (const place of skipPlaces)
    await skipPlaceStore.getState().addSkipPlace(place);
}
