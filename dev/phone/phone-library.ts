import type { CollectionState } from '../adapters/asset-collection';
import { createFakePhotoLibrary } from '../adapters/fake-photo-library';
import { createLibraryPrompts } from '../system-ui/library-prompts';
import type { SystemStrings } from '../system-ui/strings';
import { buildUrl, type UrlParameters } from '../url-parameters';
import type { LibrarySource } from './library-source';
import { mergeLocalState, readLocalState } from './local-state';

/** Once access changes, the `access` parameter must not restore the old level on reload. */
function removeAccessParameter() {
  for (const { history, location } of new Set([window, window.parent])) {
    history.replaceState(
      history.state,
      '',
      buildUrl(location.search, { access: undefined })
    );
  }
}

/** The device's photo library: `source` with the saved access level and edits. */
export function createPhoneLibrary(
  source: LibrarySource,
  { device, access, onboarding }: UrlParameters,
  strings: SystemStrings
) {
  const accessKey = `tabiobi/${device}/access`;
  const editsKey = `tabiobi/${device}/edits/${source.libraryId}`;
  const assetIdPrefix = device === 'a' ? '' : `${device}:`;
  const getImageUri: LibrarySource['getImageUri'] = (assetId, size) =>
    source.getImageUri(assetId.slice(assetIdPrefix.length), size);

  if (onboarding === 'skip' && localStorage.getItem(accessKey) === null) {
    mergeLocalState(accessKey, { access: 'granted' });
  }
  const photoLibrary = createFakePhotoLibrary({
    ...readLocalState<CollectionState>(editsKey),
    access:
      access ??
      readLocalState<CollectionState>(accessKey).access ??
      'undetermined',
    assets: source.assets,
    assetIdPrefix,
    capabilities: window.devSetup?.capabilities,
    prompts: createLibraryPrompts(strings, getImageUri),
    getImageUri,
  });
  photoLibrary.store.subscribe(({ access: nextAccess, ...edits }, previous) => {
    mergeLocalState(editsKey, edits);
    if (nextAccess === previous.access) return;
    mergeLocalState(accessKey, { access: nextAccess });
    removeAccessParameter();
  });
  return photoLibrary;
}
