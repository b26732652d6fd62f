import { createStore } from 'zustand/vanilla';

import type { LibraryAsset, PhotoAccess } from '@/shared/ports';

import { compareNewestFirst } from './asset-listing';

const MAX_DEFAULT_SELECTION_COUNT = 120;

type AssetEdit = [assetId: string, asset: LibraryAsset | null];

/** Everything that differs from the initial asset list. Serializable as JSON. */
export interface CollectionState {
  access: PhotoAccess;
  /** Readable under limited access. Null selects the newest assets. */
  selectedAssetIds: string[] | null;
  /** Append-only change history; a null asset is a deletion. */
  edits: AssetEdit[];
  /** Change tokens of another epoch are expired. */
  tokenEpoch: number;
}

/** The system's side of a photo library: its contents, and which of them the app may read. */
export function createAssetCollection(
  initialAssets: readonly LibraryAsset[],
  initialState: Partial<CollectionState>
) {
  const store = createStore<CollectionState>(() => ({
    access: 'granted',
    selectedAssetIds: null,
    edits: [],
    tokenEpoch: 0,
    ...initialState,
  }));
  const assetsById = new Map<string, LibraryAsset>();
  let sortedAssets: LibraryAsset[] = [];

  function applyEdits(edits: AssetEdit[]) {
    for (const [assetId, asset] of edits) {
      if (asset) assetsById.set(assetId, asset);
      else assetsById.delete(assetId);
    }
    sortedAssets = Array.from(assetsById.values()).sort(compareNewestFirst);
  }

  applyEdits(initialAssets.map((asset) => [asset.assetId, asset]));
  const defaultSelection = sortedAssets
    .slice(
      0,
      Math.min(MAX_DEFAULT_SELECTION_COUNT, Math.ceil(sortedAssets.length / 2))
    )
    .map((asset) => asset.assetId);
  let selection = new Set(initialState.selectedAssetIds ?? defaultSelection);
  if (initialState.edits?.length) applyEdits(initialState.edits);

  function commitEdits(edits: AssetEdit[]) {
    applyEdits(edits);
    store.setState((state) => ({ edits: state.edits.concat(edits) }));
  }

  /** Inserts `assets`; one with an existing `assetId` replaces that asset. */
  function addAssets(assets: readonly LibraryAsset[]) {
    commitEdits(assets.map((asset) => [asset.assetId, asset]));
  }

  const isLimited = () => store.getState().access === 'limited';

  return {
    store,
    addAssets,
    /** Newest first, whatever the access level. */
    getAllAssets: () => sortedAssets,
    getSelectedAssetIds: () => [...selection],
    getReadableAssets: () =>
      isLimited()
        ? sortedAssets.filter((asset) => selection.has(asset.assetId))
        : sortedAssets,
    getReadableAsset: (assetId: string) =>
      isLimited() && !selection.has(assetId)
        ? undefined
        : assetsById.get(assetId),
    /** Also advances `modifiedAtMs`. */
    updateAsset(assetId: string, fields: Partial<LibraryAsset>) {
      const asset = assetsById.get(assetId);
      if (!asset) throw new Error(`Asset not found: assetId=${assetId}`);
      addAssets([
        { ...asset, modifiedAtMs: asset.modifiedAtMs + 1, ...fields },
      ]);
    },
    removeAssets(assetIds: readonly string[]) {
      commitEdits(assetIds.map((assetId) => [assetId, null]));
    },
    setAccess: (access: PhotoAccess) => store.setState({ access }),
    selectAssets(selectedAssetIds: string[]) {
      selection = new Set(selectedAssetIds);
      store.setState({ selectedAssetIds });
    },
    expireChangeTokens() {
      store.setState((state) => ({ tokenEpoch: state.tokenEpoch + 1 }));
    },
  };
}

export type AssetCollection = ReturnType<typeof createAssetCollection>;
