import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { COLORS } from '@/shared/config';

import { SETTLE_TIMING, usePagerState } from '../model/use-pager-state';
import type { PhotoSequence } from '../model/use-photo-sequence';
import { PhotoPager } from './photo-pager';
import { ViewerControls } from './viewer-controls';

/** The controls have faded out at this `dismissProgress`. */
const CONTROLS_FADE_PROGRESS = 0.15;

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: COLORS.backdrop,
  },
  controls: { flex: 1, justifyContent: 'space-between' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});

interface PhotoViewerProps {
  sequence: PhotoSequence;
  showsCoordinates: boolean;
  onClose(): void;
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { sequence, onClose } = props;
  const { t } = useTranslation('photoDetail');
  const pager = usePagerState(sequence.currentIndex, sequence.assetIds.length);
  const { dismissProgress, scrollToPage } = pager;
  const [showsControls, setShowsControls] = useState(true);

  const controlsOpacity = useDerivedValue(() =>
    withTiming(showsControls ? 1 : 0, SETTLE_TIMING)
  );
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: clamp(
      1 - dismissProgress.get() / CONTROLS_FADE_PROGRESS,
      0,
      controlsOpacity.get()
    ),
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - dismissProgress.get(),
  }));

  function handleTap() {
    if (!Keyboard.isVisible()) setShowsControls((wasShown) => !wasShown);
    Keyboard.dismiss();
  }

  function showPage(index: number) {
    scheduleOnUI(scrollToPage, index);
    sequence.selectIndex(index);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('title')}
      onAccessibilityEscape={onClose}
      className="flex-1"
    >
      <StatusBar style="light" />
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <PhotoPager
        sequence={sequence}
        pager={pager}
        onTap={handleTap}
        onDismiss={onClose}
      />
      <Animated.View
        aria-hidden={!showsControls}
        style={[
          styles.controls,
          showsControls ? styles.interactive : styles.inert,
          controlsStyle,
        ]}
      >
        <ViewerControls {...props} onIndexChange={showPage} />
      </Animated.View>
    </View>
  );
}
