import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PhotoRef } from '@/entities/photo';
import { useScanStore } from '@/features/scan-library';
import { useAdapters } from '@/shared/dependencies';
import { showToast } from '@/shared/ui';

export interface PhotoMutation {
  type: 'favorite' | 'hide' | 'delete';
  photo: PhotoRef;
}

/** Changes a photo in the system library, and then in the cache. 'favorite' toggles. */
export function usePhotoMutation(onRemoved: (assetId: string) => void) {
  const { t } = useTranslation('photoDetail');
  const { photoLibrary } = useAdapters();
  const refreshAssets = useScanStore((state) => state.refreshAssets);

  return useMutation({
    networkMode: 'always',
    mutationFn({ type, photo: { assetId, isFavorite } }: PhotoMutation) {
      if (type === 'hide') return photoLibrary.hideAsset(assetId);
      if (type === 'delete') return photoLibrary.deleteAsset(assetId);
      return photoLibrary.setFavorite(assetId, !isFavorite);
    },
    onSuccess(result, { type, photo: { assetId } }) {
      if (result === 'canceled') return;
      if (type !== 'favorite') onRemoved(assetId);
      void refreshAssets([assetId]);
    },
    onError: (_error, { type }) =>
      showToast(t(`failed.${type}`), { isError: true }),
  });
}
