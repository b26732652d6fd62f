import type { NamedPlace } from '@/entities/region/index.domain';

import type { RegionPoint } from '../geometry/region-shapes';

export interface CitySite extends RegionPoint {
  population: number;
  elevationM: number | null;
  tzId: string;
  /** Absent for a site that only extends the area of `owner`. */
  names?: NamedPlace;
  /** The city that this site is a part of. Lookups return the owner; search finds both. */
  owner?: CitySite;
}
