import { createRequiredContext } from '@/shared/lib/context';

import type { RegionIndex } from '../model/types';

export const [RegionIndexContext, useRegionIndex] =
  createRequiredContext<RegionIndex>('RegionIndexContext');
