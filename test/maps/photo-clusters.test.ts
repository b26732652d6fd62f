import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import {
  clusterCells,
  getCellGrid,
} from '@/pages/regions-map/model/photo-clusters';
import {
  getResolution,
  getVisibleBounds,
  projectPoint,
  type Coordinates,
} from '@/shared/lib/geo';

import {
  createAssets,
  createFakePhotoLibrary,
  createTestAdapters,
} from '../support';
import { launchServices } from '../support/test-services';

const PHONE_SIZE = { width: 390, height: 700 };
const KYOTO = { lat: 35.0116, lon: 135.7681 };

async function scanPhotos(points: Coordinates[]) {
  const assets = createAssets(
    points.map((point) => ({ ...point, time: '2024-05-03T10:00Z' }))
  );
  const { scanStore, photoRepository } = await launchServices(
    createTestAdapters({ photoLibrary: createFakePhotoLibrary({ assets }) })
  );
  await scanStore.getState().refreshLibrary();

  return async function listClusters(
    center: Coordinates,
    zoom: number,
    size = PHONE_SIZE
  ) {
    const camera = { ...projectPoint(center), resolution: getResolution(zoom) };
    const viewport = { bounds: getVisibleBounds(camera, size), zoom };
    const { bounds, cellDegrees } = getCellGrid(viewport);
    const cells = await photoRepository.listPhotoCells(bounds, cellDegrees);
    return clusterCells(cells, viewport).map((cluster) => ({
      ...cluster,
      listAssetIds: () =>
        photoRepository.listCellAssetIds(cluster.cellIds, cellDegrees),
    }));
  };
}

it('reaches all of 20,000 photos at one spot from one marker', async () => {
  const listClusters = await scanPhotos(range(20_000).map(() => KYOTO));

  for (const zoom of [1, 9.5, 17]) {
    const clusters = await listClusters(KYOTO, zoom);

    expect(clusters).toMatchObject([{ photoCount: 20_000, canSplit: false }]);
    expect(new Set(await clusters[0].listAssetIds()).size).toBe(20_000);
  }
});

it('puts each photo in exactly one cluster of the world view', async () => {
  const points = range(-90, 91, 20).flatMap((lat) =>
    range(-180, 181, 15).map((lon) => ({ lat, lon }))
  );
  const listClusters = await scanPhotos(points);

  const clusters = await listClusters(KYOTO, 0.6);

  const assetIds = await Promise.all(
    clusters.map((cluster) => cluster.listAssetIds())
  );
  expect(sumBy(clusters, 'photoCount')).toBe(points.length);
  expect(assetIds.map(({ length }) => length)).toEqual(
    clusters.map(({ photoCount }) => photoCount)
  );
  expect(new Set(assetIds.flat()).size).toBe(points.length);
});

it('clusters across the antimeridian, and splits there when zoomed in', async () => {
  const center = { lat: -16.8, lon: 180 };
  const listClusters = await scanPhotos(
    [179.98, -179.98].map((lon) => ({ ...center, lon }))
  );

  expect(await listClusters(center, 5)).toMatchObject([
    {
      photoCount: 2,
      canSplit: true,
      bounds: { west: 179.98, east: expect.closeTo(180.02) },
    },
  ]);
  expect(await listClusters(center, 13)).toHaveLength(2);
});

it('returns at most 300 clusters for a large view full of photos', async () => {
  const listClusters = await scanPhotos(
    range(20, 50).flatMap((lat) => range(110, 160).map((lon) => ({ lat, lon })))
  );

  expect(
    await listClusters(KYOTO, 7, { width: 2560, height: 1600 })
  ).toHaveLength(300);
});
