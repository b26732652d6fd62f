import type { EventSubscription, PermissionResponse } from 'expo-media-library';

import type { PhotoAccess, PhotoLibrary } from '@/shared/ports';

import type { PhonePlatform } from '../phone-platform';
import type { MediaLibraryModule } from './types';

type LibraryAccess = Pick<
  PhotoLibrary,
  | 'getAccess'
  | 'requestAccess'
  | 'presentSelectionPicker'
  | 'subscribeToChanges'
>;

const IS_WRITE_ONLY = false;

export function canReadLibrary(access: PhotoAccess): boolean {
  return access === 'granted' || access === 'limited';
}

export function createLibraryAccess(
  mediaLibrary: MediaLibraryModule,
  platform: PhonePlatform
): LibraryAccess {
  const listeners = new Set<() => void>();
  let access: PhotoAccess = 'undetermined';
  let subscription: EventSubscription | null = null;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  /** Observing the library before access is determined would show the iOS prompt ahead of onboarding. */
  function updateSubscription() {
    if (listeners.size > 0 && canReadLibrary(access)) {
      subscription ??= mediaLibrary.addListener(notifyListeners);
    } else {
      subscription?.remove();
      subscription = null;
    }
  }

  function updateAccess({
    status,
    accessPrivileges,
  }: PermissionResponse): PhotoAccess {
    access = accessPrivileges === 'limited' ? 'limited' : status;
    updateSubscription();
    return access;
  }

  const getAccess = () =>
    mediaLibrary
      .getPermissionsAsync(IS_WRITE_ONLY, ['photo'])
      .then(updateAccess);

  return {
    getAccess,
    requestAccess: () =>
      mediaLibrary
        .requestPermissionsAsync(IS_WRITE_ONLY, ['photo'])
        .then(updateAccess),
    async presentSelectionPicker() {
      await mediaLibrary.presentPermissionsPicker(['photo']);
      // Android resolves when the picker closes and sends no change event.
      if (platform.os === 'android') notifyListeners();
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      updateSubscription();
      void getAccess();
      return () => {
        listeners.delete(listener);
        updateSubscription();
      };
    },
  };
}
