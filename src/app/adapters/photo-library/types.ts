import type * as MediaLibrary from 'expo-media-library';

import type { PhotoLibrary } from '@/shared/ports';

export type MediaLibraryModule = Pick<
  typeof MediaLibrary,
  | 'Asset'
  | 'AssetField'
  | 'MediaSubtype'
  | 'MediaType'
  | 'Query'
  | 'addListener'
  | 'getPermissionsAsync'
  | 'presentPermissionsPicker'
  | 'requestPermissionsAsync'
>;

/** The read methods of the port. The caller checks photo access first. */
export type AssetReader = Pick<
  PhotoLibrary,
  | 'listAssets'
  | 'listAssetVersions'
  | 'getAssets'
  | 'getChangeToken'
  | 'getChanges'
  | 'getCloudIds'
  | 'resolveCloudIds'
>;
