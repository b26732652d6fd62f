import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { Coordinates } from '@/shared/lib/geo';

import {
  type BorderSample,
  createBorderFinder,
  createSharedVertexTest,
} from '../geometry/borders';
import { getLonScale, toCoordinates, UNITS_PER_KM } from '../geometry/paths';
import {
  createPointIndex,
  getOffsetKm,
  type OffsetKm,
} from '../geometry/point-index';
import {
  groupByCountry,
  type RegionPoint,
  type RegionShape,
} from '../geometry/region-shapes';

/** Coarse to fine. `stiffness` is the number of misplaced points that it takes to move a border by 1 km. */
const SCALES = [
  { radiusKm: 200, stiffness: 2 },
  { radiusKm: 20, stiffness: 1 },
];
const SOFTNESS_KM = 0.3;
const MAX_DEPTH_KM = 5;
const STEP_COUNT = 10;
const MAX_STEP_KM = 0.5;

/** A point that lies `depthKm` inside its region, or outside if negative, as seen from the nearest border. */
interface Constraint extends BorderSample {
  depthKm: number;
}

type ShiftField = (position: Coordinates) => OffsetKm;

function projectOffset(offset: OffsetKm, direction: OffsetKm): number {
  return offset.east * direction.east + offset.north * direction.north;
}

/** Minimizes a logistic loss with an L2 penalty by damped Newton steps. */
function fitShift(constraints: Constraint[], stiffness: number): OffsetKm {
  const shift = { east: 0, north: 0 };
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = {
      east: stiffness * shift.east,
      north: stiffness * shift.north,
    };
    let curvature = stiffness;
    for (const { depthKm, inward } of constraints) {
      const error =
        1 /
        (1 + Math.exp((depthKm - projectOffset(shift, inward)) / SOFTNESS_KM));
      gradient.east += error * inward.east;
      gradient.north += error * inward.north;
      curvature += (error * (1 - error)) / SOFTNESS_KM;
    }
    const divisor = Math.max(
      curvature,
      Math.hypot(gradient.east, gradient.north) / MAX_STEP_KM
    );
    shift.east -= gradient.east / divisor;
    shift.north -= gradient.north / divisor;
  }
  return shift;
}

function fitShiftFields(
  constraints: Constraint[],
  [scale, ...finerScales]: typeof SCALES
): ShiftField[] {
  if (!scale) return [];
  const constraintIndex = createPointIndex(constraints);
  const gridDegrees = scale.radiusKm / 500;
  const fitAtNode = memoize(
    (lat: number, lon: number) =>
      fitShift(
        constraintIndex.findNearest({ lat, lon }, Infinity, scale.radiusKm),
        scale.stiffness
      ),
    (lat, lon) => `${lat} ${lon}`
  );
  const snapToGrid = (degrees: number) =>
    Math.round(degrees / gridDegrees) * gridDegrees;
  const field: ShiftField = ({ lat, lon }) =>
    fitAtNode(snapToGrid(lat), snapToGrid(lon));
  const residuals = constraints.map((constraint) => ({
    ...constraint,
    depthKm:
      constraint.depthKm - projectOffset(field(constraint), constraint.inward),
  }));
  return [field, ...fitShiftFields(residuals, finerScales)];
}

function alignCountry(
  land: RegionShape[],
  points: RegionPoint[]
): RegionShape[] {
  const isShared = createSharedVertexTest(land);
  const findBorder = createBorderFinder(land, isShared);
  const constraints = points.flatMap((point) => {
    const border = findBorder(point, MAX_DEPTH_KM);
    if (!border) return [];
    return [
      {
        ...border,
        depthKm: projectOffset(getOffsetKm(border, point), border.inward),
      },
    ];
  });
  const fields = fitShiftFields(constraints, SCALES);

  return land.map(({ regionCode, paths }) => ({
    regionCode,
    paths: paths.map((path) =>
      path.map((vertex) => {
        if (!isShared(vertex)) return vertex;
        const position = toCoordinates(vertex);
        const shifts = fields.map((field) => field(position));
        return {
          x:
            vertex.x +
            Math.round(
              (sumBy(shifts, 'east') * UNITS_PER_KM) / getLonScale(position.lat)
            ),
          y: vertex.y + Math.round(sumBy(shifts, 'north') * UNITS_PER_KM),
        };
      })
    ),
  }));
}

/**
 * Natural Earth's inner borders are displaced by up to 3 km, in a similar direction over wide areas.
 * Shifts them so that more points of a known region lie on the correct side.
 */
export function alignBorders(
  land: RegionShape[],
  points: RegionPoint[]
): RegionShape[] {
  const pointsByCountry = groupByCountry(points);
  return Object.entries(groupByCountry(land)).flatMap(([countryCode, shapes]) =>
    alignCountry(shapes, pointsByCountry[countryCode] ?? [])
  );
}
