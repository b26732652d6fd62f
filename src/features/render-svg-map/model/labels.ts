import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { RegionIndex, Ring } from '@/entities/region/index.domain';
import { FONT_SIZES } from '@/shared/config';
import type { Language } from '@/shared/i18n';
import {
  getDistanceKm,
  getVisibleBounds,
  getZoom,
  projectPoint,
  type Camera,
  type Coordinates,
  type ViewSize,
  type WorldPoint,
} from '@/shared/lib/geo';

import { toScreenPoint } from './camera';
import { hasIntersection, type Rectangle } from './clip-ring';
import {
  createCenteredBox,
  estimateTextWidth,
  removeCollisions,
} from './label-layout';

const MIN_CITY_ZOOM = 3.5;
const MAX_COUNTRY_ZOOM = 5.5;
const MAX_LABEL_COUNT = 24;
const CITY_CANDIDATE_COUNT = 80;
/** The largest cities in view take precedence over country names. */
const PRIORITY_CITY_COUNT = 2;
const MAJOR_CITY_POPULATION = 500_000;
const MAX_CAPTION_DISTANCE_KM = 25;
const FONT_SIZE = FONT_SIZES.small[0];
/** Both include the clearance between labels. */
const BOX_HEIGHT = 40;
const BOX_PADDING = 18;
/** Points below the position. A city's name is under its dot, and a caption is under its marker. */
const TEXT_OFFSETS = { country: 0, majorCity: 8, city: 8, caption: 40 };
/** Smaller than a marker, because a label's box includes its clearance. */
const MARKER_BOX_SIZE = 38;

export interface MapLabel extends WorldPoint {
  id: string;
  kind: keyof typeof TEXT_OFFSETS;
  text: string;
  /** Screen points. */
  box: Rectangle;
}

export interface LabelView {
  regionIndex: RegionIndex;
  camera: Camera;
  size: ViewSize;
  language: Language;
}

function getCentroid(ring: Ring): Coordinates {
  let [area, lon, lat] = [0, 0, 0];
  for (let index = 0; index < ring.length; index += 2) {
    const next = (index + 2) % ring.length;
    const cross = ring[index] * ring[next + 1] - ring[next] * ring[index + 1];
    area += cross;
    lon += (ring[index] + ring[next]) * cross;
    lat += (ring[index + 1] + ring[next + 1]) * cross;
  }
  return { lat: lat / (3 * area), lon: lon / (3 * area) };
}

function createLabel(
  { camera, size }: LabelView,
  coordinates: Coordinates,
  fields: Pick<MapLabel, 'id' | 'kind' | 'text'>
): MapLabel {
  const point = projectPoint(coordinates);
  const center = toScreenPoint(camera, size, point);
  center.y += TEXT_OFFSETS[fields.kind];
  const width = estimateTextWidth(fields.text, FONT_SIZE) + BOX_PADDING;
  return {
    ...fields,
    ...point,
    box: createCenteredBox(center, width, BOX_HEIGHT),
  };
}

/** Countries whose largest landmass is about as wide as their name, widest first. */
function listCountryLabels(view: LabelView): MapLabel[] {
  const { regionIndex, camera, size, language } = view;
  const visibleCodes = new Set(
    regionIndex
      .findRegionsInBounds(getVisibleBounds(camera, size))
      .map((region) => region.countryCode)
  );
  const candidates = regionIndex.listCountries().flatMap(({ code, name }) => {
    const landmass =
      visibleCodes.has(code) && regionIndex.getOutline(code, 'low')[0];
    if (!landmass || code === 'AQ') return [];
    const text = name[language];
    const width =
      (landmass.bounds.east - landmass.bounds.west) / 360 / camera.resolution;
    return width < 0.8 * estimateTextWidth(text, FONT_SIZE)
      ? []
      : [{ code, text, width, ring: landmass.rings[0] }];
  });
  return orderBy(candidates, 'width', 'desc').map(({ code, text, ring }) =>
    createLabel(view, getCentroid(ring), { id: code, kind: 'country', text })
  );
}

export function getMarkerBox(
  { camera, size }: LabelView,
  marker: Coordinates,
  boxSize = MARKER_BOX_SIZE
): Rectangle {
  return createCenteredBox(
    toScreenPoint(camera, size, projectPoint(marker)),
    boxSize,
    boxSize
  );
}

/** The largest city that a marker covers becomes that marker's caption. */
function listCityLabels(
  view: LabelView,
  markers: readonly Coordinates[]
): MapLabel[] {
  const markerBoxes = markers.map((marker) => getMarkerBox(view, marker));
  const labels = view.regionIndex
    .findCitiesInBounds(
      getVisibleBounds(view.camera, view.size),
      CITY_CANDIDATE_COUNT
    )
    .map((city) => {
      const fields = { id: String(city.id), text: city.name[view.language] };
      const cityBox = getMarkerBox(view, city, 0);
      const marker = markers.find(
        ({ lat, lon }, index) =>
          hasIntersection(markerBoxes[index], cityBox) &&
          getDistanceKm(lat, lon, city.lat, city.lon) <= MAX_CAPTION_DISTANCE_KM
      );
      if (marker)
        return createLabel(view, marker, { ...fields, kind: 'caption' });
      const kind =
        city.population < MAJOR_CITY_POPULATION ? 'city' : 'majorCity';
      return createLabel(view, city, { ...fields, kind });
    });
  return uniqBy(labels, ({ x, y }) => `${x},${y}`);
}

/** The most important names that fit in the view, clear of each other and of `obstacles`. */
export function layOutLabels(
  view: LabelView,
  obstacles: readonly Rectangle[],
  markers: readonly Coordinates[]
): MapLabel[] {
  const zoom = getZoom(view.camera);
  const cityLabels = zoom < MIN_CITY_ZOOM ? [] : listCityLabels(view, markers);
  const candidates = [
    ...cityLabels.slice(0, PRIORITY_CITY_COUNT),
    ...(zoom < MAX_COUNTRY_ZOOM ? listCountryLabels(view) : []),
    ...cityLabels.slice(PRIORITY_CITY_COUNT),
  ].filter(
    ({ box }) =>
      box.minX > -BOX_PADDING / 2 &&
      box.maxX < view.size.width + BOX_PADDING / 2
  );
  return removeCollisions(candidates, obstacles, MAX_LABEL_COUNT);
}
