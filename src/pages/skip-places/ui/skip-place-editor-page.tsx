import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import { useSkipPlaceStore, type SkipPlaceFields } from '@/entities/skip-place';
import type { StackScreenProps } from '@/shared/navigation';
import {
  Screen,
  ScreenHeader,
  showToast,
  useSaveErrorHandler,
} from '@/shared/ui';

import { usePlaceForm } from '../model/use-place-form';
import { DiscardChangesSheet } from './discard-changes-sheet';
import { PointEditor } from './point-editor';
import { RegionEditor } from './region-editor';

export function SkipPlaceEditorPage({
  navigation,
  route: { params },
}: StackScreenProps<'SkipPlaceEditor'>) {
  const { type, skipPlaceId } = params;
  const { t } = useTranslation('places');
  const { skipPlaces, addSkipPlace, updateSkipPlace } = useSkipPlaceStore(
    (state) => state
  );
  const storedPlace = skipPlaces.find(({ id }) => id === skipPlaceId);
  const form = usePlaceForm(storedPlace ?? { type });
  const { isDirty } = form.formState;
  const handleSaveError = useSaveErrorHandler();
  const [isSaved, setIsSaved] = useState(false);
  const Editor = type === 'point' ? PointEditor : RegionEditor;

  // Leaving after the render lets DiscardChangesSheet see that nothing is unsaved.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function savePlace(fields: SkipPlaceFields) {
    if (skipPlaceId === undefined) {
      await addSkipPlace(fields);
      // The new row is last, and off screen in a long list.
      showToast(t('added'));
    } else if (isDirty || !storedPlace) {
      // Writing an unchanged form would revert an edit that another phone has made meanwhile.
      await updateSkipPlace(skipPlaceId, fields);
    }
    setIsSaved(true);
  }
  const submitForm = form.handleSubmit((fields) =>
    savePlace(fields).catch(handleSaveError)
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(skipPlaceId === undefined ? 'add' : 'edit')}
        subtitle={t(`editorHints.${type}`)}
        onBack={navigation.goBack}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FormProvider {...form}>
          <Editor onSubmit={submitForm} />
        </FormProvider>
      </KeyboardAvoidingView>
      <DiscardChangesSheet hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
