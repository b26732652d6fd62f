import type {
  LibraryAsset,
  MutationResult,
  PhotoAccess,
  PhotoLibrary,
  PhotoLibraryCapabilities,
} from '@/shared/ports';

import {
  type AssetCollection,
  type CollectionState,
  createAssetCollection,
} from './asset-collection';
import { getAssetPage } from './asset-listing';

const CLOUD_ID_PREFIX = 'cloud-';

type MutationType = 'favorite' | 'hide' | 'delete';

export interface LibraryPrompts {
  requestAccess(): Promise<PhotoAccess>;
  confirmMutation(type: 'hide' | 'delete', assetId: string): Promise<boolean>;
  /** Resolves to the new selection, or to null when canceled. */
  pickAssets(
    assets: readonly LibraryAsset[],
    selectedAssetIds: string[]
  ): Promise<string[] | null>;
}

interface FakePhotoLibraryOptions extends Partial<CollectionState> {
  assets?: readonly LibraryAsset[];
  /** Prepended to each `assetId` of `assets`, and not part of its cloud ID. */
  assetIdPrefix?: string;
  capabilities?: Partial<PhotoLibraryCapabilities>;
  /** By default the user accepts every prompt. */
  prompts?: Partial<LibraryPrompts>;
  getImageUri?: PhotoLibrary['getImageUri'];
}

export interface FakePhotoLibrary extends PhotoLibrary, AssetCollection {
  /** Number of items that each read method has returned. */
  readCounts: Record<'listAssets' | 'listAssetVersions' | 'getAssets', number>;
  /** Makes the next accepted favorite, hide or delete reject. */
  failNextMutation(): void;
}

export function createFakePhotoLibrary({
  assets = [],
  assetIdPrefix = '',
  capabilities: capabilityOverrides,
  prompts: promptOverrides,
  getImageUri = (assetId, size) => `fake://${size}/${assetId}`,
  ...initialState
}: FakePhotoLibraryOptions = {}): FakePhotoLibrary {
  const capabilities = {
    canFavorite: true,
    canHide: true,
    hasDeletePrompt: true,
    ...capabilityOverrides,
  };
  const prompts: LibraryPrompts = {
    requestAccess: async () => 'granted',
    confirmMutation: async () => true,
    pickAssets: async () => null,
    ...promptOverrides,
  };
  const collection = createAssetCollection(
    assetIdPrefix
      ? assets.map((asset) => ({
          ...asset,
          assetId: assetIdPrefix + asset.assetId,
        }))
      : assets,
    initialState
  );
  const { getState, subscribe } = collection.store;
  const readCounts = { listAssets: 0, listAssetVersions: 0, getAssets: 0 };
  let shouldFailMutation = false;

  function assertAccess() {
    const { access } = getState();
    if (access !== 'granted' && access !== 'limited') {
      throw new Error(`Photo library is not readable: access=${access}`);
    }
  }

  function readPage(
    method: keyof typeof readCounts,
    cursor: string | null,
    limit: number
  ) {
    assertAccess();
    const page = getAssetPage(collection.getReadableAssets(), cursor, limit);
    readCounts[method] += page.items.length;
    return page;
  }

  function readChangeToken() {
    assertAccess();
    const { access, tokenEpoch, edits } = getState();
    return access === 'limited' ? null : `${tokenEpoch}:${edits.length}`;
  }

  async function presentSelectionPicker() {
    const assetIds = await prompts.pickAssets(
      collection.getAllAssets(),
      collection.getSelectedAssetIds()
    );
    if (assetIds) collection.selectAssets(assetIds);
  }

  /** Null `fields` deletes the asset. */
  async function mutateAsset(
    type: MutationType,
    assetId: string,
    fields: Partial<LibraryAsset> | null
  ): Promise<MutationResult> {
    assertAccess();
    if (!collection.getReadableAsset(assetId)) {
      throw new Error(`Asset is not readable: assetId=${assetId}`);
    }
    const hasPrompt =
      type === 'hide' || (type === 'delete' && capabilities.hasDeletePrompt);
    if (hasPrompt && !(await prompts.confirmMutation(type, assetId))) {
      return 'canceled';
    }
    if (shouldFailMutation) {
      shouldFailMutation = false;
      throw new Error(`Simulated failure: type=${type}, assetId=${assetId}`);
    }
    if (fields) collection.updateAsset(assetId, fields);
    else collection.removeAssets([assetId]);
    return 'applied';
  }

  return {
    ...collection,
    capabilities,
    readCounts,
    getImageUri,
    presentSelectionPicker,
    failNextMutation() {
      shouldFailMutation = true;
    },
    getAccess: async () => getState().access,
    async requestAccess() {
      if (getState().access === 'undetermined') {
        const access = await prompts.requestAccess();
        if (access === 'limited') await presentSelectionPicker();
        collection.setAccess(access);
      }
      return getState().access;
    },
    listAssets: async (cursor, limit) => readPage('listAssets', cursor, limit),
    async listAssetVersions(cursor, limit) {
      const page = readPage('listAssetVersions', cursor, limit);
      const items = page.items.map(({ assetId, modifiedAtMs }) => ({
        assetId,
        modifiedAtMs,
      }));
      return { ...page, items };
    },
    async getAssets(assetIds) {
      assertAccess();
      const found = assetIds.flatMap(
        (id) => collection.getReadableAsset(id) ?? []
      );
      readCounts.getAssets += found.length;
      return found;
    },
    getChangeToken: async () => readChangeToken(),
    async getChanges(previousToken) {
      const changeToken = readChangeToken();
      const [epoch, editCount] = previousToken.split(':').map(Number);
      const { tokenEpoch, edits } = getState();
      if (!changeToken || epoch !== tokenEpoch || editCount > edits.length)
        return null;
      const assetIds = edits.slice(editCount).map(([assetId]) => assetId);
      return { changeToken, changedAssetIds: [...new Set(assetIds)] };
    },
    // A phone sends no change event for a new access level.
    subscribeToChanges: (listener) =>
      subscribe((state, previous) => {
        if (
          state.edits !== previous.edits ||
          state.selectedAssetIds !== previous.selectedAssetIds
        ) {
          listener();
        }
      }),
    setFavorite: (assetId, isFavorite) =>
      mutateAsset('favorite', assetId, { isFavorite }),
    hideAsset: (assetId) => mutateAsset('hide', assetId, { isHidden: true }),
    deleteAsset: (assetId) => mutateAsset('delete', assetId, null),
    async getCloudIds(assetIds) {
      assertAccess();
      return new Map(
        assetIds
          .filter(collection.getReadableAsset)
          .map((assetId) => [
            assetId,
            CLOUD_ID_PREFIX + assetId.slice(assetIdPrefix.length),
          ])
      );
    },
    async resolveCloudIds(cloudIds) {
      assertAccess();
      return new Map(
        cloudIds
          .filter((cloudId) => cloudId.startsWith(CLOUD_ID_PREFIX))
          .map(
            (cloudId) =>
              [
                cloudId,
                assetIdPrefix + cloudId.slice(CLOUD_ID_PREFIX.length),
              ] as const
          )
          .filter(([, assetId]) => collection.getReadableAsset(assetId))
      );
    },
  };
}
