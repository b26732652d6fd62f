import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useStackNavigation } from '@/shared/navigation';
import { Button, ModalSheet } from '@/shared/ui';

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function DiscardChangesSheet({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}) {
  const { t } = useTranslation('places');
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  const closeSheet = () => setBlockedAction(null);

  function discardChanges() {
    // The closing sheet outlives the screen, and a second press would also leave the previous one.
    if (blockedAction && navigation.isFocused())
      navigation.dispatch(blockedAction);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ModalSheet
      isOpen={blockedAction !== null}
      onClose={closeSheet}
      title={t('discard.title')}
    >
      <View className="gap-2">
        <Button
          label={t('discard.confirm')}
          variant="destructive"
          onPress={discardChanges}
        />
        <Button label={t('discard.cancel')} onPress={closeSheet} />
      </View>
    </ModalSheet>
  );
}
