import { createUpsertStatements, SQL_LIST } from '@/shared/lib/sql';
import type { SqlStatement } from '@/shared/ports';

import type { ExcludedAsset, PhotoRef } from '../model/types';
import { toStoredPhotoRow } from './photo-rows';

/** Commit it with any write that changes the input of trip detection. */
export const INCREMENT_REVISION_STATEMENT: SqlStatement = {
  sql: 'UPDATE photo_revision SET revision = revision + 1',
};

export function createAssetDeleteStatements(
  assetIds: readonly string[]
): SqlStatement[] {
  const parameters = [JSON.stringify(assetIds)];
  return ['photo', 'excluded_asset'].map((tableName) => ({
    sql: `DELETE FROM ${tableName} WHERE asset_id IN ${SQL_LIST}`,
    parameters,
  }));
}

export function createAssetInsertStatements(
  photos: readonly PhotoRef[],
  excludedAssets: readonly ExcludedAsset[]
): SqlStatement[] {
  return [
    ...createUpsertStatements('photo', photos.map(toStoredPhotoRow)),
    ...createUpsertStatements(
      'excluded_asset',
      excludedAssets.map((asset) => [
        asset.assetId,
        asset.modifiedAtMs,
        asset.reason,
      ])
    ),
  ];
}

/** Replaces the set of airborne photos. */
export function createAirborneStatements(
  assetIds: readonly string[]
): SqlStatement[] {
  return [
    { sql: 'DELETE FROM airborne_photo' },
    ...createUpsertStatements(
      'airborne_photo',
      assetIds.map((assetId) => [assetId])
    ),
  ];
}
