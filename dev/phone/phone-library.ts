import type { ImageSize } from '@/shared/ports';

import type { CollectionState } from '../adapters/asset-collection';
import { createAsset } from '../adapters/asset-literal';
import { createFakePhotoLibrary } from '../adapters/fake-photo-library';
import {
  createSampleSegmenter,
  getSampleImageUri,
  pickGenericImage,
} from '../sample-library';
import { createLibraryPrompts } from '../system-ui/library-prompts';
import type { SystemStrings } from '../system-ui/strings';
import { buildUrl, type UrlParameters } from '../url-parameters';
import type { LibrarySource, SourceAsset } from './library-source';
import { mergeLocalState, readLocalState } from './local-state';

/** Once access changes, the `access` parameter must not restore the old level on reload. */
function removeAccessParameter() {
  for (const { history, location } of window.frameElement
    ? [window, window.parent]
    : [window]) {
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

  function getAsset(assetId: string): SourceAsset {
    // The system picker shows unreadable assets, and the app one that was just deleted.
    return (
      photoLibrary.getReadableAsset(assetId) ??
      source.assets.find(
        (asset) => assetIdPrefix + asset.assetId === assetId
      ) ??
      createAsset({ assetId })
    );
  }

  const getImageName = (asset: SourceAsset) =>
    asset.imageName ?? pickGenericImage(asset);

  function getImageUri(assetId: string, size: ImageSize) {
    const asset = getAsset(assetId);
    return asset.previewUri ?? getSampleImageUri(getImageName(asset), size);
  }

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
  const subjectSegmenter = createSampleSegmenter((assetId) => {
    const asset = getAsset(assetId);
    return asset.previewUri ? null : getImageName(asset);
  });
  return { photoLibrary, subjectSegmenter };
}
