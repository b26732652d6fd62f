import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import { MAP_COLORS } from '@/shared/config';
import type { ViewSize } from '@/shared/lib/geo';
import type { InteractiveMapProps } from '@/shared/ports';

export type MeasuredMapProps = Omit<
  InteractiveMapProps,
  'accessibilityLabel'
> & {
  size: ViewSize;
};

/** Wraps `MeasuredMap` in a labeled view that fills its parent, and renders it once that has a size. */
export function withMapContainer(MeasuredMap: ComponentType<MeasuredMapProps>) {
  return function MapContainer({
    accessibilityLabel,
    ...props
  }: InteractiveMapProps) {
    const [size, setSize] = useState<ViewSize | null>(null);
    return (
      <View
        role="group"
        aria-label={accessibilityLabel}
        className="flex-1 overflow-hidden"
        style={{ backgroundColor: MAP_COLORS.sea }}
        onLayout={({ nativeEvent }) => {
          const { width, height } = nativeEvent.layout;
          // A screen that another one covers may report an empty layout.
          if (width === 0 || height === 0) return;
          if (width !== size?.width || height !== size.height)
            setSize({ width, height });
        }}
      >
        {size && <MeasuredMap {...props} size={size} />}
      </View>
    );
  };
}
