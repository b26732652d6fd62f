import { useCallback, useEffect } from 'react';

import type { StackScreenProps } from '@/shared/navigation';

import { usePhotoSequence } from '../model/use-photo-sequence';
import { PhotoViewer } from './photo-viewer';

export function PhotoDetailPage({
  navigation,
  route,
}: StackScreenProps<'PhotoDetail'>) {
  const { assetIds, initialAssetId, showsCoordinates = false } = route.params;
  const sequence = usePhotoSequence(assetIds, initialAssetId);
  const isEmpty = sequence.assetIds.length === 0;

  const closeViewer = useCallback(() => {
    // A second call during the transition would also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
  useEffect(() => {
    if (isEmpty) closeViewer();
  }, [isEmpty, closeViewer]);

  return isEmpty ? null : (
    <PhotoViewer
      sequence={sequence}
      showsCoordinates={showsCoordinates}
      onClose={closeViewer}
    />
  );
}
