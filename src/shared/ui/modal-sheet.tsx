import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { useHardwareBackHandler } from './use-hardware-back-handler';

interface ModalSheetProps {
  isOpen: boolean;
  /** Fires after the sheet has closed, for any cause. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal outside the screen, so `useRoute` and screen-level contexts are unavailable. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** Hides its sibling, the navigator, from VoiceOver. A native View ignores `aria-modal`. */
function Container({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-modal bg-surface" />;
}

function Handle() {
  return (
    <View className="items-center py-3">
      <View className="h-1 w-10 rounded-full bg-separator-strong" />
    </View>
  );
}

export function ModalSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
}: ModalSheetProps) {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();

  useHardwareBackHandler(isOpen, () => sheetRef.current?.dismiss());
  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    isPresentedRef.current = true;
    sheet?.present();
    return () => {
      // Dismissing a sheet that the user has closed would block its next `present`.
      if (isPresentedRef.current) sheet?.dismiss();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={() => {
        isPresentedRef.current = false;
        onClose();
      }}
      topInset={insets.top + 24}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          // A closing sheet moves another control under the finger.
          className={`gap-4 px-5 ${isOpen ? '' : 'pointer-events-none'}`}
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <View className="gap-1">
            <Text role="heading" size="title-small" weight="bold">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text size="footnote" color="foreground-tertiary">
                {subtitle}
              </Text>
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
