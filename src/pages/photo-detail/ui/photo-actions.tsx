import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { PhotoRef } from '@/entities/photo';
import { useAdapters } from '@/shared/dependencies';
import { Button, ModalSheet } from '@/shared/ui';

import {
  usePhotoMutation,
  type PhotoMutation,
} from '../model/use-photo-mutation';
import { ViewerButton } from './viewer-button';

interface PhotoActionsProps {
  photo: PhotoRef;
  onRemoved(assetId: string): void;
}

export function PhotoActions({ photo, onRemoved }: PhotoActionsProps) {
  const { t } = useTranslation(['photoDetail', 'common']);
  const { canFavorite, canHide, hasDeletePrompt } =
    useAdapters().photoLibrary.capabilities;
  const { mutate, isPending } = usePhotoMutation(onRemoved);
  // An ID, so that the confirmation never applies to a photo that took this one's place.
  const [assetIdToConfirm, setAssetIdToConfirm] = useState<string | null>(null);
  const closeConfirmation = () => setAssetIdToConfirm(null);
  const isConfirming = assetIdToConfirm === photo.assetId;

  function startMutation(type: PhotoMutation['type']) {
    if (!isPending) mutate({ type, photo });
  }

  function requestDeletion() {
    Keyboard.dismiss();
    if (hasDeletePrompt) startMutation('delete');
    else setAssetIdToConfirm(photo.assetId);
  }

  function confirmDeletion() {
    closeConfirmation();
    // The button can be pressed again while the sheet closes.
    if (isConfirming) startMutation('delete');
  }

  return (
    <View className="flex-row gap-1">
      {canFavorite && (
        <ViewerButton
          role="switch"
          aria-label={t('favorite')}
          aria-checked={photo.isFavorite}
          icon={Heart}
          fill={photo.isFavorite ? 'accent' : undefined}
          onPress={() => startMutation('favorite')}
        />
      )}
      {canHide && (
        <ViewerButton
          aria-label={t('hide')}
          icon={EyeOff}
          onPress={() => startMutation('hide')}
        />
      )}
      <ViewerButton
        aria-label={t('common:delete')}
        icon={Trash}
        onPress={requestDeletion}
      />
      {!hasDeletePrompt && (
        <ModalSheet
          isOpen={isConfirming}
          onClose={closeConfirmation}
          title={t('confirmDelete.title')}
          subtitle={t('confirmDelete.description')}
        >
          <View className="gap-2">
            <Button
              variant="destructive"
              icon={Trash}
              label={t('confirmDelete.action')}
              onPress={confirmDeletion}
            />
            <Button
              variant="outlined"
              label={t('common:cancel')}
              onPress={closeConfirmation}
            />
          </View>
        </ModalSheet>
      )}
    </View>
  );
}
