import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoteEditor } from '@/features/edit-note';

import { usePhoto } from '../model/use-photo';
import type { PhotoSequence } from '../model/use-photo-sequence';
import { PageStepper } from './page-stepper';
import { PhotoActions } from './photo-actions';
import { PhotoCaption } from './photo-caption';
import { PhotoCoordinates } from './photo-coordinates';
import { ViewerButton } from './viewer-button';

interface ViewerControlsProps {
  sequence: PhotoSequence;
  showsCoordinates: boolean;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** The bars above and below the photo. */
export function ViewerControls({
  sequence: { assetIds, currentIndex, removePhoto },
  showsCoordinates,
  onIndexChange,
  onClose,
}: ViewerControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photo = usePhoto(assetIds[currentIndex]);
  return (
    <>
      <View className="bg-backdrop/70" style={{ paddingTop: insets.top }}>
        <View className="min-h-[60px] flex-row items-center px-1.5 py-2">
          <ViewerButton aria-label={t('close')} icon={X} onPress={onClose} />
          <View className="mr-11 flex-1">
            {photo && <PhotoCaption photo={photo} />}
          </View>
        </View>
      </View>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="bg-backdrop/70"
          style={{ paddingBottom: insets.bottom }}
        >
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
      </KeyboardStickyView>
    </>
  );
}
