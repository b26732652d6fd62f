import * as fc from 'fast-check';
import chunk from 'lodash/chunk';

import { loadBundledRegionIndex } from '@/entities/region/index.domain';
import {
  getResolution,
  projectPoint,
  type Coordinates,
} from '@/shared/lib/geo';

import { toScreenPoint, toWorldPoint, zoomCamera } from './camera';
import { clipRing, hasIntersection } from './clip-ring';
import { layOutLabels } from './labels';
import { layOutNearbyTowns } from './nearby-towns';
import { measureScale } from './scale';
import { buildScene } from './scene';

const SIZE = { width: 390, height: 700 };
const TOKYO = { lat: 35.69, lon: 139.62 };
const regionIndex = loadBundledRegionIndex();

const createCamera = (center: Coordinates, zoom: number) => ({
  ...projectPoint(center),
  resolution: getResolution(zoom),
});

/** The vertices of `path` in screen points. */
function listVertices(path: string, unitsPerPoint: number) {
  return path.split('z').flatMap((ringPath) => {
    let [x, y] = [0, 0];
    return chunk(ringPath.match(/-?\d+/g)?.map(Number), 2).map(
      ([deltaX, deltaY]) => ({
        x: (x += deltaX) / unitsPerPoint,
        y: (y += deltaY) / unitsPerPoint,
      })
    );
  });
}

function listAreaVertices(code: string, center: Coordinates, zoom: number) {
  const scene = buildScene(regionIndex, createCamera(center, zoom), SIZE, [
    { code, color: 'red' },
  ]);
  return listVertices(scene.areas[0].path, scene.unitsPerPoint);
}

describe('clipRing', () => {
  it.each([
    ['inside', [1, 1, 9, 1, 5, 9], ['1,1', '5,9', '9,1']],
    ['outside', [11, 1, 19, 1, 15, 9], []],
    ['across an edge', [6, 2, 14, 2, 6, 10], ['10,2', '10,6', '6,10', '6,2']],
    [
      'around it',
      [-10, -10, 30, -10, 30, 30, -10, 30],
      ['0,0', '0,10', '10,0', '10,10'],
    ],
  ])(
    'keeps the part in the rectangle of a ring %s',
    (_name, ring, expected) => {
      const clipped = clipRing(ring, { minX: 0, minY: 0, maxX: 10, maxY: 10 });

      expect(chunk(clipped, 2).map(String).sort()).toEqual(expected);
    }
  );
});

describe('buildScene', () => {
  it('draws each vertex within half a point of its position, also from the cache', () => {
    const [lon, lat] = Array.from(
      regionIndex.getOutline('JP-13', 'high')[0].rings[0]
    );

    for (const [center, zoom] of [
      [TOKYO, 7.7],
      [{ lat: 35.9, lon: 139.4 }, 8.4],
    ] as const) {
      const expected = toScreenPoint(
        createCamera(center, zoom),
        SIZE,
        projectPoint({ lat, lon })
      );

      const [{ x, y }] = listAreaVertices('JP-13', center, zoom);

      expect(Math.hypot(x - expected.x, y - expected.y)).toBeLessThan(0.5);
    }
  });

  it('clips a region to the view at street zoom', () => {
    const vertices = listAreaVertices('JP-13', TOKYO, 17);

    expect(vertices.map(({ x, y }) => `${x},${y}`).sort()).toEqual([
      '-4,-4',
      '-4,704',
      '394,-4',
      '394,704',
    ]);
  });

  it.each([179.999, -179.999])(
    'draws Chukotka on both sides of longitude %d',
    (lon) => {
      const positions = listAreaVertices('RU', { lat: 67, lon }, 8).map(
        ({ x }) => x
      );

      expect(Math.min(...positions)).toBeLessThan(0);
      expect(Math.max(...positions)).toBeGreaterThan(SIZE.width);
    }
  );
});

it('keeps the focal point fixed while zooming, also at the zoom limit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 17 }),
      fc.nat(SIZE.width),
      fc.nat(SIZE.height),
      (zoom, x, y) => {
        const camera = createCamera(TOKYO, zoom);

        const position = toScreenPoint(
          zoomCamera(camera, SIZE, 3, x, y),
          SIZE,
          toWorldPoint(camera, SIZE, x, y)
        );

        expect(Math.hypot(position.x - x, position.y - y)).toBeLessThan(0.01);
      }
    )
  );
});

it.each([3, 5, 8, 10])('places labels without overlap at zoom %d', (zoom) => {
  const obstacle = { minX: 0, minY: 0, maxX: 390, maxY: 100 };
  const camera = createCamera(TOKYO, zoom);

  const labels = layOutLabels(
    { regionIndex, camera, size: SIZE, language: 'ja' },
    [obstacle],
    []
  );

  const boxes = [obstacle, ...labels.map(({ box }) => box)];
  expect(labels.map(({ text }) => text).join()).toMatch(/日本|東京|区|市/);
  for (const box of boxes)
    expect(boxes.filter((other) => hasIntersection(box, other))).toEqual([box]);
});

it('points toward the nearest towns at neighborhood zoom', () => {
  const camera = createCamera(TOKYO, 15);

  const towns = layOutNearbyTowns(
    { regionIndex, camera, size: SIZE, language: 'en' },
    {},
    [],
    3
  );

  expect(towns).toHaveLength(3);
  for (const { id, bearing } of towns) {
    const city = regionIndex.getCity(id)!;
    expect(Math.sin(bearing) > 0).toBe(city.lon > TOKYO.lon);
    expect(Math.cos(bearing) > 0).toBe(city.lat > TOKYO.lat);
  }
});

it('measures a round scale in metric and imperial units', () => {
  // One point is 19.09 m at latitude 60 and zoom 12.
  const camera = createCamera({ lat: 60, lon: 10 }, 12);

  expect(measureScale(camera, true)).toEqual({
    meters: 1000,
    width: expect.closeTo(52.4, 1),
  });
  expect(measureScale(camera, false).meters).toBeCloseTo(1609.344);
});
