import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { mergeArcs } from 'topojson-client';
import {
  planarRingArea,
  planarTriangleArea,
  presimplify,
  simplify,
} from 'topojson-simplify';
import type { Objects, Topology } from 'topojson-specification';

import {
  encodeIntegers,
  encodeZigzag,
  LIST_SEPARATOR,
  type MapData,
  type OutlineData,
  POSITION_UNITS_PER_DEGREE,
} from '@/entities/region/index.domain';
import { KM_PER_DEGREE } from '@/shared/lib/geo';

import { toDeltas, toPositionUnits } from '../geometry/deltas';
import { getLonScale } from '../geometry/paths';
import { groupByRegionAndCountry } from '../geometry/region-shapes';
import type { LandTopology } from './land-topology';

/** The least effective area of a vertex (Visvalingam) and the least area of a ring. */
const THRESHOLDS_KM2 = {
  low: { vertex: 150, ring: 250 },
  medium: { vertex: 10, ring: 10 },
  high: { vertex: 1.2, ring: 0 },
};

const REDRAWN_VERTEX_WEIGHT = 9;
const MIN_RING_VERTEX_COUNT = 8;

type Position = [number, number];
/** Polygons of rings of arc indices. */
type ArcShape = number[][][];

/** Ignores the direction that a negative `index` stands for. */
function getArc(arcs: number[][][], index: number): number[][] {
  return arcs[index < 0 ? ~index : index];
}

function quantizeArc(arc: number[][]): Position[] {
  return arc.map(([lon, lat]) => [toPositionUnits(lon), toPositionUnits(lat)]);
}

function encodeDetail(
  arcs: Position[][],
  shapes: Record<string, ArcShape>,
  minRingAreaKm2: number
): OutlineData {
  const getAreaKm2 = memoize((ring: number[]) => {
    const positions = ring.flatMap((index) =>
      index < 0 ? [...arcs[~index]].reverse() : arcs[index]
    );
    const lonScale = getLonScale(
      meanBy(positions, 1) / POSITION_UNITS_PER_DEGREE
    );
    return (
      planarRingArea(positions) *
      lonScale *
      (KM_PER_DEGREE / POSITION_UNITS_PER_DEGREE) ** 2
    );
  });
  const isVisible = (ring: number[]) => getAreaKm2(ring) > minRingAreaKm2;

  const usedArcs: string[] = [];
  const addArc = memoize(
    (index: number) =>
      usedArcs.push(encodeIntegers(toDeltas(arcs[index]).flat())) - 1
  );
  const encodeRing = (ring: number[]) => [
    ring.length,
    ...ring.map((index) =>
      encodeZigzag(index < 0 ? ~addArc(~index) : addArc(index))
    ),
  ];

  const encodedShapes = mapValues(shapes, (polygons) =>
    encodeIntegers(
      sortBy(polygons, ([outerRing]) => -getAreaKm2(outerRing))
        .filter(([outerRing]) => isVisible(outerRing))
        .map((rings) => rings.filter(isVisible))
        .flatMap((rings) => [rings.length, ...rings.flatMap(encodeRing)])
    )
  );
  return { arcs: usedArcs.join(LIST_SEPARATOR), shapes: encodedShapes };
}

/** Keeps the most significant vertices of each ring, so that no islet or microstate collapses. */
function protectSmallRings(
  weightedArcs: number[][][],
  rings: number[][]
): void {
  for (const ring of rings.filter(
    ({ length }) => length < MIN_RING_VERTEX_COUNT
  )) {
    const vertices = ring.flatMap((index) =>
      getArc(weightedArcs, index).slice(1)
    );
    for (const vertex of sortBy(vertices, 2).slice(-MIN_RING_VERTEX_COUNT))
      vertex[2] = Math.max(vertex[2], THRESHOLDS_KM2.high.vertex);
  }
}

export function encodeOutlines({
  topology,
  polygons,
}: LandTopology): MapData['outlines'] {
  const shapes = mapValues(
    groupByRegionAndCountry(polygons),
    (members) => mergeArcs(topology, members).arcs
  );
  const weightedTopology = presimplify(
    topology as Topology<Objects>,
    (triangle) =>
      planarTriangleArea(triangle) *
      getLonScale(triangle[1][1]) *
      KM_PER_DEGREE ** 2
  );
  const redrawnArcIndices = polygons
    .filter(({ isRedrawn }) => isRedrawn)
    .flatMap(({ arcs }) => arcs.flat());
  for (const arc of new Set(
    redrawnArcIndices.map((index) => getArc(weightedTopology.arcs, index))
  ))
    for (const vertex of arc) vertex[2] *= REDRAWN_VERTEX_WEIGHT;
  protectSmallRings(
    weightedTopology.arcs,
    polygons.flatMap(({ arcs }) => arcs)
  );
  // Without these vertices, the cuts along the antimeridian and the south pole would not be straight.
  for (const vertex of weightedTopology.arcs.flat())
    if (Math.abs(vertex[0]) > 179.999) vertex[2] = Infinity;

  return mapValues(THRESHOLDS_KM2, ({ vertex, ring }) =>
    encodeDetail(
      simplify(weightedTopology, vertex).arcs.map(quantizeArc),
      shapes,
      ring
    )
  );
}
