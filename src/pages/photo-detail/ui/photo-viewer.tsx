import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnUI } from 'react-native-worklets';

import { usePagerState } from '../model/use-pager-state';
import { usePhoto } from '../model/use-photo';
import type { PhotoSequence } from '../model/use-photo-sequence';
import { PhotoCaption } from './photo-caption';
import { PhotoPager } from './photo-pager';
import { ViewerBar } from './viewer-bar';
import { ViewerButton } from './viewer-button';
import { ViewerFooter } from './viewer-footer';

interface PhotoViewerProps {
  sequence: PhotoSequence;
  showsCoordinates: boolean;
  onClose(): void;
}

export function PhotoViewer({
  sequence,
  showsCoordinates,
  onClose,
}: PhotoViewerProps) {
  const { assetIds, currentIndex, selectIndex } = sequence;
  const { t } = useTranslation(['photoDetail', 'common']);
  const insets = useSafeAreaInsets();
  const photo = usePhoto(assetIds[currentIndex]);
  const pager = usePagerState(currentIndex, assetIds.length);
  const [showsBars, setShowsBars] = useState(true);
  const barProps = {
    isHidden: !showsBars,
    dismissProgress: pager.dismissProgress,
  };

  function handleTap() {
    if (!Keyboard.isVisible()) setShowsBars(!showsBars);
    Keyboard.dismiss();
  }

  function showPage(index: number) {
    scheduleOnUI(pager.scrollToPage, index);
    selectIndex(index);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('title')}
      onAccessibilityEscape={onClose}
      className="flex-1 justify-between"
    >
      <StatusBar style="light" />
      <PhotoPager
        sequence={sequence}
        pager={pager}
        onTap={handleTap}
        onDismiss={onClose}
      />
      <ViewerBar {...barProps}>
        <View
          className="min-h-[60px] flex-row items-center px-1.5 py-2"
          style={{ marginTop: insets.top }}
        >
          <ViewerButton
            aria-label={t('common:close')}
            icon={X}
            onPress={onClose}
          />
          <View className="mr-11 flex-1">
            {photo && <PhotoCaption photo={photo} />}
          </View>
        </View>
      </ViewerBar>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ pointerEvents: showsBars ? 'auto' : 'none' }}
      >
        <ViewerBar {...barProps}>
          <ViewerFooter
            photo={photo}
            sequence={sequence}
            showsCoordinates={showsCoordinates}
            onIndexChange={showPage}
          />
        </ViewerBar>
      </KeyboardStickyView>
    </View>
  );
}
