import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';

interface ModalSheetProps {
  isOpen: boolean;
  /** Fires after the sheet has closed, for any cause. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal outside the screen, so `useRoute` and screen-level contexts are unavailable. */
  children: ReactNode;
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

  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    isPresentedRef.current = true;
    sheet?.present();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            sheet?.dismiss();
            return true;
          })
        : null;
    return () => {
      backSubscription?.remove();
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
          className="gap-4 px-5"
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
