import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoRepository } from '@/entities/photo';
import { usePlaceLabels } from '@/entities/region';
import { useScanStore } from '@/features/scan-library';
import type { Bounds } from '@/shared/lib/geo';
import { useStackNavigation } from '@/shared/navigation';
import type { MapMarker, MapViewport } from '@/shared/ports';

import {
  clusterCells,
  getCellGrid,
  type PhotoCluster,
} from '../model/photo-clusters';
import { PhotoPin } from './photo-pin';

const CELL_CACHE_DURATION_MS = 60_000;

/** The previous cells stay until those for `viewport` have been read. */
function usePhotoCells(viewport: MapViewport | null) {
  const repository = usePhotoRepository();
  const grid = viewport && getCellGrid(viewport);
  return useQuery({
    queryKey: ['photoCells', grid],
    queryFn: async () =>
      grid && {
        cellDegrees: grid.cellDegrees,
        cells: await repository.listPhotoCells(grid.bounds, grid.cellDegrees),
      },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: CELL_CACHE_DURATION_MS,
  }).data;
}

/** A marker calls `fitBounds` if that separates its photos, and opens them otherwise. */
export function usePhotoMarkers(
  viewport: MapViewport | null,
  fitBounds: (bounds: Bounds) => void
): MapMarker[] {
  const { t } = useTranslation(['regionsMap', 'common']);
  const navigation = useStackNavigation();
  const repository = usePhotoRepository();
  const { getAreaName, getCityName } = usePlaceLabels();
  const handleCacheError = useScanStore((state) => state.handleCacheError);
  const photoCells = usePhotoCells(viewport);

  return useMemo(() => {
    if (!viewport || !photoCells) return [];
    const { cells, cellDegrees } = photoCells;

    async function openPhotos({ cellIds, coverAssetId }: PhotoCluster) {
      const assetIds = await repository.listCellAssetIds(cellIds, cellDegrees);
      if (assetIds.length === 0 || !navigation.isFocused()) return;
      navigation.navigate('PhotoDetail', {
        assetIds,
        initialAssetId: assetIds.includes(coverAssetId)
          ? coverAssetId
          : assetIds[0],
        showsCoordinates: true,
      });
    }

    function getPlaceName({ cityId, regionCode }: PhotoCluster['place']) {
      return regionCode === null
        ? t('common:openSea')
        : (getCityName(cityId) ?? getAreaName(regionCode));
    }

    return clusterCells(cells, viewport).map((cluster) => ({
      id: cluster.coverAssetId,
      lat: cluster.lat,
      lon: cluster.lon,
      accessibilityLabel: t(cluster.canSplit ? 'clusterLabel' : 'pinLabel', {
        place: getPlaceName(cluster.place),
        photos: t('common:photoCount', { count: cluster.photoCount }),
      }),
      content: (
        <PhotoPin
          assetId={cluster.coverAssetId}
          photoCount={cluster.photoCount}
        />
      ),
      onPress: () =>
        cluster.canSplit
          ? fitBounds(cluster.bounds)
          : openPhotos(cluster).catch(handleCacheError),
    }));
  }, [
    viewport,
    photoCells,
    fitBounds,
    getAreaName,
    getCityName,
    handleCacheError,
    navigation,
    repository,
    t,
  ]);
}
