import { Image, type ImageProps } from 'expo-image';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/shared/dependencies';
import type { ImageSize } from '@/shared/ports';

interface PhotoImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  assetId: string;
  size: ImageSize;
}

/** A library photo that fills its parent. Decorative unless it has an `accessibilityLabel`. */
export const PhotoImage = memo(function PhotoImage({
  assetId,
  size,
  ...props
}: PhotoImageProps) {
  const { photoLibrary } = useAdapters();
  const source = useMemo(
    () => ({ uri: photoLibrary.getImageUri(assetId, size) }),
    [photoLibrary, assetId, size]
  );
  return (
    <Image
      style={StyleSheet.absoluteFill}
      contentFit="cover"
      accessibilityLabel=""
      draggable={false}
      {...props}
      source={source}
      // The default policy would write a copy of the image to disk.
      cachePolicy="memory"
    />
  );
});
