import sortBy from 'lodash/sortBy';
import { memo } from 'react';

import { useRegionIndex, type Polygon, type Ring } from '@/entities/region';
import {
  createPathBuilder,
  getAreaOpacity,
  selectDetail,
} from '@/features/render-svg-map';
import {
  getVisibleBounds,
  getZoom,
  type Camera,
  type ViewSize,
} from '@/shared/lib/geo';
import type { MapArea } from '@/shared/ports';

import type { NativeMaps } from './types';

/** Each polygon is a native view. Over this count, the smallest islands of each area are left out. */
const MAX_POLYGON_COUNT = 400;

function toLatLngList(ring: Ring) {
  return Array.from({ length: ring.length / 2 }, (_value, index) => ({
    longitude: ring[2 * index],
    latitude: ring[2 * index + 1],
  }));
}

const AreaPolygon = memo(function AreaPolygon({
  maps,
  code,
  color,
  opacity,
  polygon,
}: MapArea & { maps: NativeMaps; opacity: number; polygon: Polygon }) {
  const [coordinates, ...holes] = polygon.rings.map(toLatLngList);
  const translucentColor =
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0');
  return (
    <maps.Polygon
      testID={`map-area-${code}`}
      coordinates={coordinates}
      holes={holes}
      fillColor={translucentColor}
      strokeColor={translucentColor}
      strokeWidth={1}
    />
  );
});

interface AreaPolygonsProps {
  maps: NativeMaps;
  areas: readonly MapArea[];
  camera: Camera;
  size: ViewSize;
}

/** The polygons of `areas` within one view's length of the view, at the detail for its zoom. */
export const AreaPolygons = memo(function AreaPolygons({
  maps,
  areas,
  camera,
  size,
}: AreaPolygonsProps) {
  const regionIndex = useRegionIndex();
  const paddedSize = { width: 3 * size.width, height: 3 * size.height };
  const { isPolygonVisible } = createPathBuilder(camera, paddedSize);
  const regions = regionIndex.findRegionsInBounds(
    getVisibleBounds(camera, paddedSize)
  );
  const visibleCodes = new Set(
    regions.flatMap(({ code, countryCode }) => [code, countryCode])
  );
  const zoom = Math.round(getZoom(camera));
  const detail = selectDetail(zoom);

  /** A whole country at high detail has too many vertices, so its visible regions replace it. */
  const listOutlineCodes = (areaCode: string) =>
    detail === 'high' && regionIndex.getCountry(areaCode)
      ? regions
          .filter(({ countryCode }) => countryCode === areaCode)
          .map(({ code }) => code)
      : [areaCode];
  const shapes = areas
    .filter(({ code }) => visibleCodes.has(code))
    .flatMap((area) =>
      listOutlineCodes(area.code).flatMap((code) =>
        regionIndex.getOutline(code, detail).map((polygon, sizeRank) => ({
          key: [area.code, code, detail, sizeRank].join(),
          area,
          polygon,
          sizeRank,
        }))
      )
    )
    .filter(({ polygon }) => isPolygonVisible(polygon));

  return sortBy(shapes, 'sizeRank')
    .slice(0, MAX_POLYGON_COUNT)
    .map(({ key, area, polygon }) => (
      <AreaPolygon
        key={key}
        maps={maps}
        polygon={polygon}
        opacity={getAreaOpacity(area, zoom)}
        {...area}
      />
    ));
});
