import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its earlier siblings briefly after `layoutKey` changes, so that the second tap
 * of a double tap does not press the control that has moved under the finger.
 */
export function DoubleTapGuard({ layoutKey }: { layoutKey: number }) {
  const [settledKey, setSettledKey] = useState(layoutKey);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(layoutKey),
      DOUBLE_TAP_INTERVAL_MS
    );
    return () => clearTimeout(timer);
  }, [layoutKey]);

  if (layoutKey === settledKey) return null;
  return <View collapsable={false} className="absolute inset-0" />;
}
