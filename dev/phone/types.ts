import type { DeviceState } from '@/entities/device-state/index.domain';
import type { Preferences } from '@/entities/preference/index.domain';
import type { SkipPlaceFields } from '@/entities/skip-place/index.domain';
import type {
  LibraryAsset,
  PhotoAccess,
  PhotoLibraryCapabilities,
} from '@/shared/ports';

import type { AssetLiteral } from '../adapters/asset-literal';
import type { FakePhotoLibrary } from '../adapters/fake-photo-library';

export type NoteLiteral = { text: string } & (
  { date: string } | { assetId: string }
);

/** Initial data that a test or benchmark injects before the page loads. */
export interface PhoneSetup {
  /** The contents of `library=custom`. */
  assets?: AssetLiteral[];
  capabilities?: Partial<PhotoLibraryCapabilities>;
  /** Replaces the Places to Skip that `onboarding=skip` presets. */
  places?: SkipPlaceFields[];
  notes?: NoteLiteral[];
  preferences?: Partial<Preferences>;
  deviceState?: Partial<DeviceState>;
  system?: Partial<SystemState>;
  /** Raw key-value entries, written last. */
  storage?: Record<string, string>;
}

export interface SystemState {
  isForeground: boolean;
  isOnline: boolean;
  isStorageFull: boolean;
  /** Null is signed out. */
  accountId: string | null;
  isQuotaExceeded: boolean;
}

/** Changes the simulated phone from outside the app. Used by the panel, tests and benchmarks. */
export interface DevControls extends Pick<
  FakePhotoLibrary,
  | 'updateAsset'
  | 'removeAssets'
  | 'selectAssets'
  | 'expireChangeTokens'
  | 'failNextMutation'
> {
  getStatus(): SystemState & { access: PhotoAccess; assetCount: number };
  /** Returns the unsubscribe function. */
  subscribeToStatus(listener: () => void): () => void;
  /** Sends the app to the background and back, as a visit to the system Settings does. */
  setAccess(access: PhotoAccess): void;
  /** Returns the assetIds. */
  addAssets(literals: AssetLiteral[]): string[];
  /** Newest first, whatever the access level. */
  listAssets(limit?: number): LibraryAsset[];
  getReadCounts(): FakePhotoLibrary['readCounts'];
  setForeground(isForeground: boolean): void;
  setOnline(isOnline: boolean): void;
  setStorageFull(isStorageFull: boolean): void;
  setAccount(accountId: string | null): void;
  setQuotaExceeded(isQuotaExceeded: boolean): void;
  listStorageEntries(keyPrefix: string): Promise<[string, string][]>;
  /** Runs one statement on the photo cache, for example to damage it. */
  runSql(sql: string): Promise<void>;
}

declare global {
  interface Window {
    /** Stored data is preset once per `setupId`, so later edits survive a reload. */
    devSetup?: PhoneSetup & { setupId: string };
    /** Set immediately before the app starts. */
    devControls?: DevControls;
  }
}
