import isEqual from 'lodash/isEqual';
import { useMemo, useState, type ReactNode } from 'react';

import {
  ColorOverrideContext,
  getDefaultColorIndex,
  useRegionIndex,
} from '@/entities/region';
import { resolveColorConflicts, useTrips } from '@/entities/trip';

export function ColorOverrideProvider({ children }: { children: ReactNode }) {
  const trips = useTrips();
  const regionIndex = useRegionIndex();
  const overrides = useMemo(
    () =>
      resolveColorConflicts(trips, (code) =>
        getDefaultColorIndex(regionIndex, code)
      ),
    [trips, regionIndex]
  );
  // A new context value would render every band again after each detection.
  const [stableOverrides, setStableOverrides] = useState(overrides);
  if (!isEqual(overrides, stableOverrides)) setStableOverrides(overrides);

  return (
    <ColorOverrideContext value={stableOverrides}>
      {children}
    </ColorOverrideContext>
  );
}
