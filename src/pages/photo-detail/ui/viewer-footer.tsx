import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoRef } from '@/entities/photo';
import { NoteEditor } from '@/features/edit-note';

import type { PhotoSequence } from '../model/use-photo-sequence';
import { PageStepper } from './page-stepper';
import { PhotoActions } from './photo-actions';
import { PhotoCoordinates } from './photo-coordinates';

interface ViewerFooterProps {
  photo: PhotoRef | undefined;
  sequence: PhotoSequence;
  showsCoordinates: boolean;
  onIndexChange(index: number): void;
}

export function ViewerFooter({
  photo,
  sequence: { assetIds, currentIndex, removePhoto },
  showsCoordinates,
  onIndexChange,
}: ViewerFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      {photo && (
        <View className="gap-2 px-4 pt-3">
          {showsCoordinates && <PhotoCoordinates photo={photo} />}
          <NoteEditor target={{ type: 'photo', photo }} />
        </View>
      )}
      <View className="flex-row items-center px-2.5 py-1.5">
        <View className="min-h-11 flex-1 flex-row items-center">
          {assetIds.length > 1 && (
            <PageStepper
              index={currentIndex}
              pageCount={assetIds.length}
              onIndexChange={onIndexChange}
            />
          )}
        </View>
        {photo && <PhotoActions photo={photo} onRemoved={removePhoto} />}
      </View>
    </View>
  );
}
