/** Closed rings with even-odd fill, in boundary units from the south-west corner of a tile. */
export interface BoundaryShape {
  /** Alternating x and y. */
  vertices: Int16Array;
  /** For each run of consecutive edges: least y, greatest y, offsets of the first and last vertex. */
  runs: number[];
}

/** The edges that a ray cast eastward from within a cell may cross, as x1, y1, x2, y2. */
interface CellEdges {
  edges: number[];
  mayCrossCell: boolean;
}

export function findCellEdges(
  { vertices, runs }: BoundaryShape,
  west: number,
  south: number,
  size: number
): CellEdges {
  const east = west + size;
  const north = south + size;
  const edges: number[] = [];
  let mayCrossCell = false;
  for (let run = 0, { length } = runs; run < length; run += 4) {
    if (runs[run] > north || runs[run + 1] < south) continue;
    for (
      let offset = runs[run + 2], end = runs[run + 3];
      offset < end;
      offset += 2
    ) {
      const y1 = vertices[offset + 1];
      const y2 = vertices[offset + 3];
      if (y1 < south ? y2 < south : y1 > north && y2 > north) continue;
      const x1 = vertices[offset];
      const x2 = vertices[offset + 2];
      if (x1 < west && x2 < west) continue;
      edges.push(x1, y1, x2, y2);
      if (x1 <= east || x2 <= east) mayCrossCell = true;
    }
  }
  return { edges, mayCrossCell };
}

export function isInsideEdges(
  edges: readonly number[],
  x: number,
  y: number
): boolean {
  let isInside = false;
  for (let offset = 0; offset < edges.length; offset += 4) {
    const y1 = edges[offset + 1];
    const y2 = edges[offset + 3];
    if (y1 > y === y2 > y) continue;
    const x1 = edges[offset];
    if (x < x1 + ((edges[offset + 2] - x1) * (y - y1)) / (y2 - y1))
      isInside = !isInside;
  }
  return isInside;
}
