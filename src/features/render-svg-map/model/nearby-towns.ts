import sortBy from 'lodash/sortBy';

import { FONT_SIZES } from '@/shared/config';
import {
  getDistanceKm,
  getZoom,
  projectPoint,
  unprojectPoint,
  type ViewInsets,
} from '@/shared/lib/geo';

import { toScreenPoint, toWorldPoint } from './camera';
import type { Rectangle } from './clip-ring';
import {
  createCenteredBox,
  estimateTextWidth,
  removeCollisions,
} from './label-layout';
import type { LabelView } from './labels';

const MIN_ZOOM = 11;
const SEARCH_RADIUS_KM = 30;
const BOX_HEIGHT = 40;
/** The arrow, the distance and the padding. */
const BOX_EXTRA_WIDTH = 84;
const PIN_CLEARANCE = 20;

export interface NearbyTown {
  id: number;
  name: string;
  /** From the center of the uncovered part of the view. */
  distanceKm: number;
  /** Radians, clockwise from north. */
  bearing: number;
  /** Screen points, on the edge of the view. */
  box: Rectangle;
}

/** Pointers to the nearest towns out of view, for zoom levels at which the map has little else. */
export function layOutNearbyTowns(
  { regionIndex, camera, size, language }: LabelView,
  { top = 0, bottom = 0 }: ViewInsets,
  obstacles: readonly Rectangle[],
  limit: number
): NearbyTown[] {
  if (limit <= 0 || getZoom(camera) < MIN_ZOOM) return [];
  const halfWidth = size.width / 2;
  const halfHeight = (size.height - top - bottom) / 2;
  const centerY = top + halfHeight;
  const { lat, lon } = unprojectPoint(
    toWorldPoint(camera, size, halfWidth, centerY)
  );

  const towns = regionIndex
    .findCitiesWithin(lat, lon, SEARCH_RADIUS_KM)
    .flatMap((city) => {
      const position = toScreenPoint(camera, size, projectPoint(city));
      const deltaX = position.x - halfWidth;
      const deltaY = position.y - centerY;
      if (Math.abs(deltaX) < halfWidth && Math.abs(deltaY) < halfHeight)
        return [];
      const name = city.name[language];
      const width = Math.min(
        estimateTextWidth(name, FONT_SIZES['extra-small'][0]) + BOX_EXTRA_WIDTH,
        halfWidth - PIN_CLEARANCE
      );
      const fraction = Math.min(
        (halfWidth - width / 2) / Math.abs(deltaX),
        (halfHeight - BOX_HEIGHT / 2 - 1) / Math.abs(deltaY)
      );
      const center = {
        x: halfWidth + deltaX * fraction,
        y: centerY + deltaY * fraction,
      };
      return {
        id: city.id,
        name,
        distanceKm: getDistanceKm(lat, lon, city.lat, city.lon),
        bearing: Math.atan2(deltaX, -deltaY),
        box: createCenteredBox(center, width, BOX_HEIGHT),
      };
    });
  return removeCollisions(sortBy(towns, 'distanceKm'), obstacles, limit);
}
