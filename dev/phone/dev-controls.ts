import type { Adapters } from '@/shared/ports';

import { createAsset } from '../adapters/asset-literal';
import type { FakePhotoLibrary } from '../adapters/fake-photo-library';
import type { SystemStore } from './system-store';
import type { DevControls } from './types';

export function createDevControls(
  { database, device, storage }: Adapters,
  photoLibrary: FakePhotoLibrary,
  system: SystemStore
): DevControls {
  const setForeground = (isForeground: boolean) =>
    void system.setState({ isForeground });
  return {
    getStatus: () => ({
      ...system.getState(),
      access: photoLibrary.store.getState().access,
      assetCount: photoLibrary.getAllAssets().length,
    }),
    subscribeToStatus(listener) {
      const subscriptions = [
        system.subscribe(listener),
        photoLibrary.store.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    setAccess(access) {
      setForeground(false);
      photoLibrary.setAccess(access);
      setForeground(true);
    },
    addAssets(literals) {
      const assets = literals.map((literal) =>
        createAsset({ assetId: device.createUuid(), ...literal })
      );
      photoLibrary.addAssets(assets);
      return assets.map((asset) => asset.assetId);
    },
    updateAsset: photoLibrary.updateAsset,
    removeAssets: photoLibrary.removeAssets,
    selectAssets: photoLibrary.selectAssets,
    expireChangeTokens: photoLibrary.expireChangeTokens,
    failNextMutation: photoLibrary.failNextMutation,
    listAssets: (limit) => photoLibrary.getAllAssets().slice(0, limit),
    getReadCounts: () => ({ ...photoLibrary.readCounts }),
    setForeground,
    setOnline: (isOnline) => system.setState({ isOnline }),
    setStorageFull: (isStorageFull) => system.setState({ isStorageFull }),
    setAccount: (accountId) => system.setState({ accountId }),
    setQuotaExceeded: (isQuotaExceeded) => system.setState({ isQuotaExceeded }),
    listStorageEntries: storage.listEntries,
    runSql: (sql) => database.runTransaction([{ sql }]),
  };
}
