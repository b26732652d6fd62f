import type { ComponentProps } from 'react';

import { PhotoImage } from '@/entities/photo';

/**
 * Fits the photo in its parent at `resolution` times the screen's. expo-image loads a library photo
 * at the size of its view, so the view is laid out at that size and then scaled to fit.
 */
export function ImageLayer({
  resolution,
  ...props
}: ComponentProps<typeof PhotoImage> & { resolution: number }) {
  const size = `${100 * resolution}%` as const;
  const offset = `${50 * (1 - resolution)}%` as const;
  return (
    <PhotoImage
      {...props}
      contentFit="contain"
      style={{
        position: 'absolute',
        left: offset,
        top: offset,
        width: size,
        height: size,
        transform: [{ scale: 1 / resolution }],
      }}
    />
  );
}
