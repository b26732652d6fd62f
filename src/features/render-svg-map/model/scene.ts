import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import type { RegionIndex } from '@/entities/region/index.domain';
import {
  getVisibleBounds,
  getZoom,
  type Camera,
  type ViewSize,
} from '@/shared/lib/geo';
import type { MapArea } from '@/shared/ports';

import { createPathBuilder, selectDetail } from './path-builder';

const MIN_REGION_ZOOM = 5.5;
/** A country with a shaded area shows its regions earlier than the others. */
const MIN_SHADED_REGION_ZOOM = 2.5;
const MIN_GRID_ZOOM = 10.5;
const GRID_SPACING = 64;
/** On a map of the whole world, the projection makes Antarctica larger than any other continent. */
const MIN_ANTARCTICA_ZOOM = 2;

export interface Scene {
  viewBox: string;
  /** Path units per screen point. */
  unitsPerPoint: number;
  countries: { code: string; path: string }[];
  areas: (MapArea & { path: string })[];
  gridPath: string | null;
}

/** The SVG paths of everything in view, at the level of detail for the camera's zoom. */
export function buildScene(
  regionIndex: RegionIndex,
  camera: Camera,
  size: ViewSize,
  areas: readonly MapArea[]
): Scene {
  const zoom = getZoom(camera);
  const { unitsPerPoint, buildPolygonPath, buildGridPath } = createPathBuilder(
    camera,
    size
  );
  const getOutlinePath = memoize((code: string) =>
    buildPolygonPath(regionIndex.getOutline(code, selectDetail(zoom)))
  );
  const regions = regionIndex.findRegionsInBounds(
    getVisibleBounds(camera, size)
  );
  const regionCodes = new Set(regions.map(({ code }) => code));
  const shadedCountryCodes = new Set(areas.map(({ code }) => code.slice(0, 2)));

  const countryPaths = new Map<string, string>();
  for (const [code, countryRegions] of Object.entries(
    groupBy(regions, 'countryCode')
  )) {
    const isShaded = shadedCountryCodes.has(code);
    if (code === 'AQ' && !isShaded && zoom < MIN_ANTARCTICA_ZOOM) continue;
    countryPaths.set(
      code,
      zoom < (isShaded ? MIN_SHADED_REGION_ZOOM : MIN_REGION_ZOOM)
        ? getOutlinePath(code)
        : countryRegions.map((region) => getOutlinePath(region.code)).join('')
    );
  }
  const getAreaPath = (code: string) =>
    countryPaths.get(code) ??
    (regionCodes.has(code) ? getOutlinePath(code) : '');
  const hasPath = ({ path }: { path: string }) => path !== '';

  return {
    viewBox: `0 0 ${size.width * unitsPerPoint} ${size.height * unitsPerPoint}`,
    unitsPerPoint,
    countries: Array.from(countryPaths, ([code, path]) => ({
      code,
      path,
    })).filter(hasPath),
    areas: areas
      .map((area) => ({ ...area, path: getAreaPath(area.code) }))
      .filter(hasPath),
    gridPath: zoom < MIN_GRID_ZOOM ? null : buildGridPath(GRID_SPACING),
  };
}
